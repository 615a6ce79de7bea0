import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/__mocks__/**', '**/jest*', 'e2e/**'];

const APP_IMPORTS = [
  {
    name: 'phosphor-react-native',
    allowTypeImports: true,
    message: 'Import each icon from phosphor-react-native/src/icons: the barrel adds megabytes.',
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: "Alert does nothing on the web. Use the app's own dialog.",
  },
  {
    name: 'react-native',
    importNames: ['Modal'],
    message: "iOS freezes when two native modals open or close together. Use the app's own Dialog.",
  },
  {
    name: 'react-native',
    importNames: ['Text'],
    message: "Use the app's own Text, which is Paper's under our theme.",
  },
];

const PERMISSION_MODULES = {
  group: [
    'expo-location',
    'expo-camera',
    'expo-notifications',
    'expo-image-picker',
    'react-native-maps',
    'react-native-permissions',
  ],
  message: 'Go through src/permissions or src/notifications, which keep the feature working when refused.',
};

const WALL_CLOCK = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(now|local|utc)$/][arguments.length=0]",
].map((selector) => ({ selector, message: 'Take the time from the injected clock.' }));

const SQL = [
  'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom|where|execute.*)$/]',
  "TaggedTemplateExpression[tag.name='sql']",
].map((selector) => ({ selector, message: "Put SQL in the area's repository file." }));

// Words only: punctuation between two translated parts is fine.
const UNTRANSLATED_TEXT = [
  'JSXText[value=/[A-Za-z]{2}/]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]{2}/]',
  'JSXAttribute[name.name=/^(label|title|placeholder|accessibilityLabel|accessibilityHint|aria-label)$/] > Literal[value=/[A-Za-z]{2}/]',
].map((selector) => ({ selector, message: 'Put the text in src/locales and show it with t().' }));

const TIME_NAME = '/^(time|(start|end|opens|closes)Time)$/';
const CLOCK_TIME = `:matches(Identifier[name=${TIME_NAME}], MemberExpression[property.name=${TIME_NAME}])`;
const UNFORMATTED = [
  `:matches(JSXElement, JSXAttribute[name.name!=${TIME_NAME}]) > JSXExpressionContainer > ${CLOCK_TIME}`,
  `:matches(TemplateLiteral, ArrayExpression) > ${CLOCK_TIME}`,
  `Property[key.name=/^(label|value|title|detail)$/] > ${CLOCK_TIME}.value`,
  `CallExpression[callee.name='t'] > ObjectExpression > Property > ${CLOCK_TIME}.value`,
  'CallExpression[callee.property.name=/^toLocale(Date|Time)String$/]',
  "MemberExpression[object.name='Intl'][property.name='DateTimeFormat']",
].map((selector) => ({
  selector,
  message: 'Show days and times through the formats, which follow the reader.',
}));

const SCROLLER_THAT_TAKES_TAPS = {
  selector:
    "JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList|FieldScroller)$/]:not(:has(> JSXAttribute[name.name='keyboardShouldPersistTaps']))",
  message: 'Set keyboardShouldPersistTaps="handled", or a tap only takes the focus from a field.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'data/',
    'test-results/',
    'playwright-report/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // These parse every imported package again to find what tsc already reports.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/**/{jest*,*.test}.js', 'apps/mobile/**/{testing,__mocks__}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // A schema and its type may share a name; tsc reports true redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
      // Metro takes pictures, fonts and WebAssembly through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|webp|ttf|woff2|wasm)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // jest.mock factories run before the imports, so they load modules with require().
    files: TESTS.map((tests) => [tests, 'apps/mobile/**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/no-require-imports': 'off', 'import/first': 'off' },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['packages/domain/src/**/*.ts', 'apps/server/src/{features,records}/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...WALL_CLOCK] },
  },
  {
    files: ['packages/domain/src/words/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...WALL_CLOCK, ...UNFORMATTED] },
  },
  {
    files: ['apps/server/src/{features,records}/**/*.ts'],
    ignores: [...TESTS, '**/*{r,R}epository.ts', '**/repository/**'],
    rules: { 'no-restricted-syntax': ['error', ...WALL_CLOCK, ...SQL] },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', SCROLLER_THAT_TAKES_TAPS, ...UNTRANSLATED_TEXT, ...UNFORMATTED],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: APP_IMPORTS, patterns: [PERMISSION_MODULES] },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{permissions,notifications}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: APP_IMPORTS }] },
  },
);
