const DOMAIN = ['data', 'domain'];
const INFRASTRUCTURE = [...DOMAIN, 'db', 'store', 'services'];
const PRESENTATION = [...DOMAIN, 'hooks', 'theme', 'routes', 'components'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  data: [],
  theme: [],
  routes: DOMAIN,
  domain: DOMAIN,
  db: DOMAIN,
  store: DOMAIN,
  services: DOMAIN,
  native: [...DOMAIN, 'services'],
  sync: INFRASTRUCTURE,
  context: [...INFRASTRUCTURE, 'sync'],
  hooks: [...INFRASTRUCTURE, 'sync', 'context', 'routes'],
  components: PRESENTATION,
  screens: PRESENTATION,
  navigation: [...PRESENTATION, 'screens'],
};

const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', 'e2e/**', 'bench/**', 'jest.setup.js'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['functions/lib', 'coverage', 'test-results', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
            target: `./src/${layer}`,
            from: './src',
            except: [layer, ...allowedLayers].filter(
              (name, index, names) => names.indexOf(name) === index,
            ),
          })),
          { target: './functions', from: './src', except: DOMAIN },
          { target: './src', from: './functions' },
          { target: ['./src', './functions', './App.tsx', './index.js'], from: './dev' },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=' ']",
            message: 'A string outside Text is an error on a phone but not in a browser.',
          },
        ],
      },
    },
    { files: ['dev/**', 'e2e/**', 'bench/**'], env: { browser: true, node: true, es2022: true } },
    { files: ['functions/**'], env: { node: true } },
    { files: TEST_FILES, env: { jest: true }, rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
