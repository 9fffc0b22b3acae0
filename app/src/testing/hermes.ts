// Takes away what Node has and a phone does not, so that a library which needs it fails in a test.
const MISSING_FROM_INTL = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_FROM_INTL) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(globalThis, 'crypto');

jest.requireActual('@/platform/polyfills');
