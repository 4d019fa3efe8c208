import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**'];

/** npm hoists every package, so only this rule keeps imports pointing one way. */
function layer(folder, allowed, banned = []) {
  const patterns = [
    {
      regex: `^@debris/(?!(${allowed.join('|')})(/|$))`,
      message: `${folder} may import only: ${allowed.join(', ') || 'no other workspace'}.`,
    },
    {
      regex: '^(\\.\\./)+((dev|test|bench|apps|packages)/|[a-z]+/src/)',
      message: 'Import another workspace by its name; stand-ins are handed in by an entry point.',
    },
    ...banned.map((regex) => ({ regex, message: `${folder} runs without this.` })),
  ];
  return {
    files: [`${folder}/src/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NODE = '^node:';
const REACT = '^react';
const EXPO = '^expo';
const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: "CallExpression[callee.property.name='localeCompare'][arguments.length>1]",
    message: 'Hermes constructs a collator per localeCompare call. Share one Intl.Collator.',
  },
  {
    selector: "JSXAttribute[name.name='aria-modal']",
    message: 'View ignores aria-modal on iOS and Android. Use accessibilityViewIsModal.',
  },
];
const missingOnPhones = (key) => (name) => ({ [key]: name, message: 'Hermes lacks this.' });

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,.data,test-results}/',
    'apps/phone/{android,ios}/',
    '**/graphql-env.d.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{packages/ui,apps/phone,apps/web,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layer('packages/core', [], [NODE, REACT, EXPO]),
  layer('packages/client', ['core'], [NODE, REACT, EXPO]),
  layer('packages/ui', ['core', 'client'], [NODE, EXPO]),
  layer('apps/phone', ['core', 'client', 'ui'], [NODE]),
  layer('apps/web', ['core', 'client', 'ui'], [NODE]),
  layer('apps/server', ['core'], [REACT, EXPO]),
  {
    files: ['packages/*/src/**', 'apps/phone/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
      'no-restricted-globals': ['error', ...['Buffer', 'crypto'].map(missingOnPhones('name'))],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toBase64', 'fromBase64'].map(missingOnPhones('property')),
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...PHONE_SYNTAX_RESTRICTIONS,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time as an argument, or from the clock port.',
        },
      ],
    },
  },
);
