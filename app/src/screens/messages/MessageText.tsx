import { parseMessage, type Token } from '@aiteam/contract/markdown';
import type { MentionLabel } from '@aiteam/contract/messages';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, Text as NativeText } from 'react-native';
import Markdown, {
  AstRenderer,
  renderRules,
  type MarkdownProps,
  type RenderRules,
} from 'react-native-markdown-display';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useMember } from '@/state/members';
import { useMe } from '@/state/session';
import { radius, tint, useTheme } from '@/theme';
import { useMarkdownStyles } from './markdownStyles';
import { tableRules } from './tableRules';

/** Each token becomes a view, and a few kilobytes of table can make hundreds of thousands. */
const MAX_TOKENS = 3000;
const SAFE_LINK = /^(https?:\/\/|mailto:)/i;

const countTokens = (tokens: Token[]): number =>
  tokens.reduce((count, { children }) => count + 1 + (children?.length ?? 0), 0);

/** The words of a text that is one paragraph without marks, as most messages are. */
function bareWords([open, inline, , ...more]: Token[]): string | undefined {
  const pieces = open?.type === 'paragraph_open' && more.length === 0 ? inline?.children : undefined;
  return pieces?.every(({ type }) => type === 'text')
    ? pieces.map(({ content }) => content).join('')
    : undefined;
}

function Mention({ memberId, label }: MentionLabel): ReactElement {
  const { colors } = useTheme();
  const name = useMember(memberId)?.displayName ?? label;
  const tone = useMe().id === memberId ? 'warning' : 'accent';
  const chip = { backgroundColor: tint(colors[tone]), borderRadius: radius.sm, paddingHorizontal: 2 };
  return (
    <Text variant="message" weight="semibold" tone={tone} style={chip}>
      {`@${name}`}
    </Text>
  );
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const opens = Platform.select<object>({
    web: { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => void Linking.openURL(href).catch((error: unknown) => toast.failure(error)) },
  });
  return (
    <NativeText role="link" {...opens}>
      {children}
    </NativeText>
  );
}

const link: RenderRules['link'] = ({ key, attributes }, children) => {
  const href = String(attributes.href);
  if (!SAFE_LINK.test(href)) return <NativeText key={key}>{children}</NativeText>;
  return (
    <Link key={key} href={href}>
      {children}
    </Link>
  );
};

const rules: RenderRules = {
  ...renderRules,
  ...tableRules,
  link,
  blocklink: link,
  // The library already starts a new line of text at a hard break.
  hardbreak: () => null,
  // Given every ancestor, the library puts bullets on a numbered list that sits inside a bulleted one.
  list_item: (node, children, parents, styles, inherited) =>
    renderRules.list_item?.(node, children, parents.slice(0, 1), styles, inherited),
  mention: ({ key, attributes, content }) => (
    <Mention key={key} memberId={String(attributes.memberId)} label={content} />
  ),
};

interface Props {
  text: string;
  mentionLabels?: readonly MentionLabel[];
}

/** Markdown with mentions and links. It never loads an image. */
export const MessageText = memo(function MessageText({ text, mentionLabels }: Props): ReactElement {
  const styles = useMarkdownStyles();
  const renderer = useMemo(() => new AstRenderer(rules, styles), [styles]);
  const content = useMemo(() => {
    // The library rewrites the tokens that it is given, so each render needs its own.
    const parse = () => parseMessage(text, mentionLabels);
    const tokens = parse();
    if (countTokens(tokens) > MAX_TOKENS) return text;
    return bareWords(tokens) ?? ({ parse } as unknown as MarkdownProps['markdownit']);
  }, [text, mentionLabels]);

  if (typeof content === 'string') return <Text variant="message">{content}</Text>;
  return (
    <Markdown markdownit={content} renderer={renderer}>
      {text}
    </Markdown>
  );
});
