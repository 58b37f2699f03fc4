const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SHARED_COMPONENTS = ['ui', 'forms', 'layout', 'feedback'];

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'contexts',
  'services',
  'adapters',
  'domain',
  'utils',
];

const APP_DIRECTORIES = [...LAYERS, 'components', 'theme'];
const APP_FILES = [
  'index.ts',
  'App.tsx',
  ...APP_DIRECTORIES.map(directory => `${directory}/**`),
];

const sharedComponentPaths = SHARED_COMPONENTS.map(
  name => `components/${name}`
);

const importZones = [
  ...LAYERS.slice(1, -1).map((layer, index) => ({
    target: LAYERS.slice(index + 2),
    from: layer,
  })),
  {
    target: APP_DIRECTORIES.slice(1),
    from: 'navigation',
    except: ['routes.ts'],
  },
  {
    target: ['index.ts', 'App.tsx', ...APP_DIRECTORIES],
    from: ['dev', 'test', 'scripts'],
  },
  {
    target: APP_DIRECTORIES.filter(name => name !== 'adapters'),
    from: 'adapters/expo',
  },
  { target: 'components', from: 'screens' },
  { target: [...sharedComponentPaths, 'theme'], from: ['hooks', 'contexts'] },
  {
    target: [...sharedComponentPaths, 'hooks', 'contexts'],
    from: 'components',
    except: SHARED_COMPONENTS,
  },
  {
    target: ['services', 'adapters', 'domain', 'utils'],
    from: ['components', 'theme'],
  },
  { target: 'theme', from: ['screens', 'components', 'services', 'adapters'] },
];

const phoneSyntaxRules = [
  {
    selector:
      'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
    message: 'A phone renders strings only inside a text component.',
  },
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes lacks toSorted. Use [...items].sort().',
  },
  {
    selector:
      'MemberExpression[object.name=/^(Object|Map|Array)$/][property.name=/^(groupBy|fromAsync)$/]',
    message: 'Hermes lacks this method.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Browser-only code belongs in a dev/ adapter.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(fetch|sendBeacon|openURL|prefetch|upload|downloadFileAsync|createDownloadTask|createUploadTask)$/]',
    message: 'The app makes no network requests.',
  },
];

const colorLiteralRule = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Color literals belong in theme/.',
};

const networkImportRule = {
  group: ['expo/fetch'],
  message: 'The app makes no network requests.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
          name => ({ name, message: 'The app makes no network requests.' })
        ),
        ...['window', 'document', 'Buffer'].map(name => ({
          name,
          message: 'App code runs on a phone.',
        })),
      ],
      'no-restricted-imports': ['error', { patterns: [networkImportRule] }],
      'no-restricted-syntax': ['error', ...phoneSyntaxRules, colorLiteralRule],
    },
  },
  {
    files: ['theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...phoneSyntaxRules] },
  },
  {
    files: ['services/**', 'domain/**', 'utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'This layer reaches the device only through adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['screens/**', 'components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [networkImportRule],
          paths: [
            {
              name: '@/contexts/ServicesContext',
              importNames: ['useServices'],
              message: 'Only hooks/ calls services.',
            },
          ],
        },
      ],
    },
  },
  { files: ['assets/**'], rules: { 'max-lines': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
