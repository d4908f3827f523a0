const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const LAYERS = ['app', 'screens', 'hooks', 'components', 'redux', 'lib', 'domain'];
const SOURCE = [...LAYERS, 'assets'].map((folder) => `${folder}/**/*.{ts,tsx}`);

// A layer imports only from those after it, and only app/ picks the versions of the ports.
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'components', from: 'redux' },
  { target: ['screens', 'hooks', 'components', 'redux'], from: 'lib', except: ['./ports.ts'] },
];

// Node has these and Hermes does not, so no test would notice.
const missingInHermes = [
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property })),
  ...['Segmenter', 'PluralRules'].map((property) => ({ object: 'Intl', property })),
].map((rule) => ({ ...rule, message: 'Hermes does not have it.' }));

const slowOrInexact = [
  { property: 'localeCompare', message: 'It builds a collator on each call. Reuse one.' },
  { object: 'Intl', property: 'NumberFormat', message: 'It turns a decimal string into a float.' },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: SOURCE,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...missingInHermes, ...slowOrInexact],
    },
  },
  {
    files: ['app/**', 'screens/**', 'hooks/**', 'components/**'],
    ignores: ['components/controls/{Txt,Touchable,TextBox}.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
          allowTypeImports: true,
          message: 'Use Txt, TextBox, Touchable or a sheet.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', '@expo*', 'node:*'] }],
    },
  },
]);
