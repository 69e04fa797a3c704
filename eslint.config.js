import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '@amberlane/dev', 'react-native-web'],
  message: 'Production code must not import from dev/ or test/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  group: ['**/adapters/native/**'],
  message: 'Only driver/index.ts imports native adapters.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'driver/android/', 'driver/ios/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['{driver,admin}/src/**', 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['driver/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: 'NativeWind drops a function-valued style on phones. Use active: classes.',
        },
      ],
    },
  },
  restrictImports(['{contracts,backend,admin}/src/**', 'driver/index.ts'], []),
  restrictImports(['driver/src/**'], [NATIVE_ADAPTER_IMPORTS]),
  restrictImports(
    ['driver/src/{screens,components,navigation}/**'],
    [
      NATIVE_ADAPTER_IMPORTS,
      { group: ['**/services/**'], allowTypeImports: true, message: 'Reach services through a hook.' },
    ],
  ),
  restrictImports(
    ['driver/src/{hooks,context}/**'],
    [NATIVE_ADAPTER_IMPORTS, { group: ['**/screens/**'], message: 'Hooks must not import screens.' }],
  ),
  restrictImports(
    ['driver/src/services/**'],
    [
      NATIVE_ADAPTER_IMPORTS,
      {
        regex: '^(react|react-native|expo.*)$|/(hooks|context|components|screens|navigation)/',
        message: 'Services run without React and reach the device through adapter interfaces.',
      },
    ],
  ),
  restrictImports(
    ['backend/src/routes/**'],
    [{ group: ['**/models/**', 'drizzle-orm'], allowTypeImports: true, message: 'Query in a service.' }],
  ),
  restrictImports(
    ['backend/src/services/**'],
    [{ group: ['**/routes/**', 'express'], message: 'Services must not depend on HTTP.' }],
  ),
  restrictImports(
    ['backend/src/models/**'],
    [{ group: ['**/routes/**', '**/services/**'], message: 'Models must not import routes or services.' }],
  ),
);
