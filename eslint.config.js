const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const UI_LAYERS = ['./src/screens', './src/components', './src/navigation'];
const REACT_LAYERS = [...UI_LAYERS, './src/hooks', './src/context'];

// Imports run one way: UI -> hooks -> services -> hub, database, device -> protocol.
const IMPORT_ZONES = [
  {
    target: ['./src', './index.ts', './functions', './protocol', './modules'],
    from: ['./dev', './bench', './__tests__'],
  },
  { target: ['./protocol', './functions'], from: './src' },
  { target: UI_LAYERS, from: ['./src/hub', './src/database'] },
  { target: './src/components', from: './src/screens' },
  { target: ['./src/hooks', './src/context'], from: ['./src/screens', './src/components'] },
  { target: './src/services', from: REACT_LAYERS },
  {
    target: ['./src/hub', './src/database', './src/device', './src/utils'],
    from: [...REACT_LAYERS, './src/services'],
  },
];

const BANNER_COVERING_IMPORTS = {
  name: 'react-native',
  importNames: ['Modal', 'Alert'],
  message: 'A native window covers CaptureBanner. Use Sheet or ConfirmationSheet.',
};
const FIREBASE_IMPORTS = { group: ['firebase/*'], message: 'Only src/hub/ imports firebase.' };
const REACT_IMPORTS = { regex: '^(react|expo)($|-)', message: 'Services are plain TypeScript.' };

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'functions/lib', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // tsc checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [BANNER_COVERING_IMPORTS], patterns: [FIREBASE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="TextInput"] > JSXAttribute[name.name=/^(value|maxLength)$/]',
          message: 'value and maxLength interrupt Zhuyin composition on iOS. Use UncontrolledInput.',
        },
        {
          selector: 'Property[key.name="presentation"][value.value!="card"]',
          message: 'A native modal presentation covers CaptureBanner.',
        },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/database/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }] },
  },
  { files: ['src/hub/**'], rules: { 'no-restricted-imports': ['error', { patterns: [REACT_IMPORTS] }] } },
]);
