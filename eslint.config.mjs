import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'mobile/src/testing/**', 'functions/test/**'];

const listMobilePaths = (...directoryNames) => directoryNames.map((name) => `./mobile/src/${name}`);

/** Imports point one way: screens → components, hooks → store → services → domain ← functions. */
const importZones = [
  { target: './domain', from: ['./mobile', './functions', './dev', './e2e', './bench'] },
  { target: './functions', from: ['./mobile', './dev', './e2e', './bench'] },
  { target: './mobile', from: ['./functions', './dev', './e2e', './bench'] },
  { target: listMobilePaths('components', 'hooks', 'store', 'services'), from: listMobilePaths('screens') },
  {
    target: listMobilePaths('store', 'services'),
    from: listMobilePaths('components', 'hooks', 'navigation'),
  },
  { target: listMobilePaths('services'), from: listMobilePaths('store') },
];

const firebaseImport = {
  regex: '^@?firebase($|[/-])',
  message: 'Only mobile/src/services, functions/ and dev/ import Firebase.',
};
const iconIndexImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by its path; the index adds 2 MB to the bundle.',
};
const platformImport = {
  regex: '^(react|expo|node:)',
  message: 'domain/ runs in the app and on the server, so it imports no platform.',
};
const unthemedTextImport = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the UI kit, which sets the font family by weight and limits the text size.',
};
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const developmentFlag = { name: '__DEV__', message: 'Pass the difference in from dev/.' };

/** The type check, Jest and the browser preview all accept these. */
const browserGlobals = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'].map(
  (name) => ({
    name,
    message: 'A phone does not have this browser API. Use a service.',
  }),
);
const propertiesMissingInHermes = [
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat'] },
  ...['formatToParts', 'formatRange', 'fromAsync', 'groupBy', 'toSorted'].map((property) => ({ property })),
].map((restriction) => ({
  ...restriction,
  message: 'Hermes lacks this, or its result depends on the Hermes version or the phone.',
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'mobile/{android,ios}',
    'screenshots',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // eslint-config-expo has already registered the plugin that these rules belong to.
    extends: typescriptEslint.configs.recommended.map(({ rules = {} }) => ({ rules })),
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // The type check covers these, and each of them parses every imported library again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{domain,functions,mobile}/**'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      'no-restricted-globals': ['error', developmentFlag],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', developmentFlag, ...browserGlobals],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
    },
  },
  { files: ['domain/**'], ignores: testFiles, rules: restrictImports(firebaseImport, platformImport) },
  { files: ['mobile/**/*.{ts,tsx}'], rules: restrictImports(firebaseImport, iconIndexImport) },
  {
    files: ['mobile/src/{components,screens}/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'mobile/src/components/ui/**'],
    rules: restrictImports(firebaseImport, iconIndexImport, unthemedTextImport),
  },
  { files: ['mobile/src/services/**'], rules: restrictImports(iconIndexImport) },
  {
    // Playwright fixtures take a callback named `use`, and must destructure their first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
