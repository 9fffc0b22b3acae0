import ts from 'typescript';

/** The components whose children may be text. */
const HOLDS_TEXT = /^(\w*Text|Link|Markdown)$/;

/** React draws nothing for an empty string, but it does draw the 0 of `count && <Badge />`. */
function isText(type) {
  const parts = type.isUnion() ? type.types : [type];
  // A `ReactNode` prop, known by the bigint among its types, is the caller's to get right.
  const isReactNode = parts.some(({ flags }) => flags & ts.TypeFlags.BigIntLike);
  const textFlags = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;
  return !isReactNode && parts.some((part) => part.flags & textFlags && part.value !== '');
}

function holderOf({ parent }) {
  const isFragment = parent.type === 'JSXFragment' || parent.openingElement?.name.name === 'Fragment';
  return isFragment ? holderOf(parent) : parent;
}

/** A browser shows text that is outside `<Text>`, and a phone does not. */
const textInText = {
  meta: { messages: { bare: 'A phone draws text only inside <Text>.' } },
  create(context) {
    function report(node) {
      const { type, openingElement } = holderOf(node);
      if (type === 'JSXElement' && !HOLDS_TEXT.test(openingElement.name.name))
        context.report({ node, messageId: 'bare' });
    }
    return {
      JSXText: (node) => node.value.trim() && report(node),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
        if (node.expression.type === 'JSXEmptyExpression') return;
        if (isText(context.sourceCode.parserServices.getTypeAtLocation(node.expression))) report(node);
      },
    };
  },
};

const BROWSER_GLOBALS = [
  'addEventListener',
  'caches',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'Notification',
  'sessionStorage',
  'window',
];

/** Of `Intl`, Hermes has only these, and `platform/polyfills.ts` adds plurals. */
const INTL = ['Collator', 'DateTimeFormat', 'getCanonicalLocales', 'NumberFormat', 'PluralRules'];

/** What passes the type check and works in a browser, but fails on a phone. */
export const phones = {
  plugins: { phones: { rules: { 'text-in-text': textInText } } },
  rules: {
    'phones/text-in-text': 'error',
    'no-restricted-globals': [
      'error',
      ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Phones lack it. Use it in a .web.ts sibling.' })),
      ...['Buffer', '__dirname'].map((name) => ({ name, message: 'Only Node has it.' })),
    ],
    'no-restricted-properties': [
      'error',
      { object: 'Intl', allowProperties: INTL, message: 'Hermes lacks it.' },
    ],
  },
};
