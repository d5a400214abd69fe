import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const APP_FILES = ['mobile/**/*.{js,jsx}', 'dev/{preview,phone,fakes}/**/*.{js,jsx}'];

const DEV_IMPORTS = {
  group: ['@komora/dev', '@komora/dev/**', '**/dev/**'],
  message: 'Production code must not import dev/.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@sentry/react-native',
    'react-native-background-fetch',
    'react-native-biometrics',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-skeleton-placeholder',
    'react-native-ssl-public-key-pinning',
    '**/platform/**',
  ],
  message: 'Use the adapter that the entry point passes in.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function forbidLayers(...directories) {
  return {
    group: directories.map(directory => `**/${directory}/**`),
    message: 'This import goes against the layer order in docs/architecture.md.',
  };
}

function restrictAppLayer(directory, ...forbiddenDirectories) {
  return restrictImports(`mobile/src/${directory}/**`, [
    NATIVE_LIBRARY_IMPORTS,
    forbidLayers(...forbiddenDirectories),
  ]);
}

function restrictBackendLayer(directory, ...forbiddenDirectories) {
  return restrictImports(`backend/src/${directory}/**`, [forbidLayers(...forbiddenDirectories)]);
}

export default [
  { ignores: ['**/build/', '.dev/', 'mobile/android/', 'mobile/ios/'] },
  { files: ['**/*.{js,jsx}'], ...js.configs.recommended },
  { languageOptions: { globals: globals.node } },
  ...reactNativeConfig.map(config => ({
    ...config,
    files: config.files
      ? APP_FILES.flatMap(appFiles => config.files.map(files => [appFiles, files]))
      : APP_FILES,
  })),
  {
    files: APP_FILES,
    languageOptions: {
      parserOptions: {
        ecmaFeatures: { jsx: true },
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['jsx'] } },
      },
    },
    // Theme colours and measured sizes are known only at render time.
    rules: { 'react-native/no-inline-styles': 'off' },
  },
  { files: ['dev/preview/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use uuid or crypto.getRandomValues.' },
      ],
    },
  },
  restrictImports('{domain,backend,gateway,mobile}/src/**', []),
  restrictImports('mobile/index.js', []),
  restrictAppLayer('{screens,navigation}', 'store', 'services', 'api'),
  restrictAppLayer('components', 'screens', 'store', 'services', 'api'),
  restrictAppLayer('hooks', 'screens', 'components', 'services', 'api'),
  restrictAppLayer('store', 'screens', 'components', 'hooks'),
  restrictAppLayer('services', 'screens', 'components', 'hooks', 'store'),
  restrictAppLayer('{api,utils,i18n}', 'screens', 'components', 'hooks', 'store', 'services'),
  restrictBackendLayer('routes', 'services', 'repositories'),
  restrictBackendLayer('controllers', 'routes', 'repositories'),
  restrictBackendLayer('services', 'routes', 'controllers'),
  restrictBackendLayer('repositories', 'routes', 'controllers', 'services'),
];
