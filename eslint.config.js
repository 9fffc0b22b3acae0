import expo from 'eslint-plugin-expo';
import i18next from 'eslint-plugin-i18next';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { phones } from './scripts/lint/phones.js';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{testing,__mocks__}/**'];
const TOOL_CONFIGS = ['**/*.config.*', '**/*.setup.*', '.dependency-cruiser.js'];
const APP = ['app/**/*.{ts,tsx}'];

/** Props that a person reads or hears, such as `title` and `accessibilityLabel`. */
const SPOKEN_PROP =
  /^(aria-(label|valuetext)|alt|(\w*[a-z](Label|Title|Hint|Text|Message|Description|Placeholder))|label|title|subtitle|hint|text|message|description|placeholder|body|caption)$/;
const RAW_COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const HAS_LETTERS = /\p{Letter}/u;

const rawColours = [
  `Literal[value=${RAW_COLOUR}]`,
  `TemplateElement[value.raw=${RAW_COLOUR}]`,
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({ selector, message: 'Use a colour token from app/src/theme.' }));

/** The i18next plugin skips all that is inside a call or a plain prop, such as `map` and `renderItem`. */
const textInCallbacks = [
  `JSXText[value=${HAS_LETTERS}]`,
  `JSXAttribute[name.name=${SPOKEN_PROP}] > Literal[value=${HAS_LETTERS}]`,
].map((text) => ({
  selector: `:matches(CallExpression, JSXAttribute, Property) ${text}`,
  message: 'Translate this text.',
}));

export default defineConfig(
  globalIgnores([
    '**/{dist,coverage,.cache,.data,.expo}/',
    '{test-results,playwright-report,catalog}/',
    'app/{ios,android}/',
    'e2e/scratch/',
  ]),
  {
    extends: [typescript.configs.strict],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-debugger': 'error',
      'no-empty': 'error',
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro loads images, fonts and wasm through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wasm)$'] }],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_CONFIGS],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Interfaces often ask for a promise that one implementation has no need to wait for.
      '@typescript-eslint/require-await': 'off',
      // Stores and hooks hand out plain functions, which this rule takes for methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'return types, except where zod or Drizzle infers them',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_CONFIGS, 'contract/**', '**/*{tables,columns,queries}.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    name: 'app',
    files: APP,
    plugins: { expo, react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'expo/no-dynamic-env-var': 'error',
      'expo/no-env-var-destructuring': 'error',
      'react/jsx-key': 'error',
      'react/no-danger': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    name: 'code that runs on phones',
    files: [...APP, 'contract/src/**/*.ts'],
    ignores: [...TESTS, ...TOOL_CONFIGS, '**/*.web.{ts,tsx}', '**/serviceWorker.ts'],
    extends: [phones],
  },
  {
    name: 'translated text',
    files: APP,
    ignores: [...TESTS, ...TOOL_CONFIGS],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { include: [SPOKEN_PROP] },
          'object-properties': { include: [SPOKEN_PROP] },
          callees: { exclude: [/./] },
          words: { exclude: [/^\P{Letter}+$/u] },
          message: 'Translate this text',
        },
      ],
    },
  },
  {
    name: 'one subscription to the language',
    files: APP,
    ignores: ['app/src/i18n/**'],
    rules: {
      'no-restricted-imports': ['error', { name: 'react-i18next', message: 'Use @/i18n/translation.' }],
    },
  },
  {
    name: 'colour tokens, and text inside callbacks',
    files: APP,
    ignores: [...TESTS, ...TOOL_CONFIGS, 'app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...rawColours, ...textInCallbacks] },
  },
  {
    name: 'tests',
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|fixme|todo)$/]',
          message: 'Every test runs.',
        },
        { selector: 'MemberExpression[property.name="waitForTimeout"]', message: 'Wait for a condition.' },
      ],
    },
  },
  {
    name: 'CommonJS, which Jest mocks and Metro configs need',
    files: [...TESTS, ...TOOL_CONFIGS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
