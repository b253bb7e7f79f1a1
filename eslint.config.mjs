import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of `src/`, top layer first. A layer imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'forms',
  'export',
  'storage',
  'helpers',
  'constants',
  'domain',
  'data',
  'types',
];
/** Directories of `src/domain/`, in the same kind of order. */
const DOMAIN_LAYERS = [
  'report',
  'planning',
  'products',
  'catalog',
  'safety',
  'label',
  'adherence',
  'doses',
  'stock',
  'nutrients',
  'schedule',
  'supplements',
  'common',
];
/** Native adapters. Only an entry point imports them. */
const ADAPTER_DIRECTORIES = ['services', 'notifications'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function forbidImports(files, directories) {
  const pattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
    caseSensitive: true,
    message: 'This import violates the layer order in docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [pattern],
          paths: [
            'date-fns',
            'es-toolkit',
            'es-toolkit/object',
            'es-toolkit/predicate',
            'es-toolkit/string',
            'react-native-calendars',
          ].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Metro does no tree shaking: import by subpath.',
          })),
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  js.configs.recommended,
  {
    rules: { eqeqeq: 'error', curly: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  LAYERS.map((layer, index) =>
    forbidImports(
      [`src/${layer}/**/*.{ts,tsx}`],
      [
        ...LAYERS.slice(0, index),
        ...ADAPTER_DIRECTORIES,
        ...UNSHIPPED_DIRECTORIES,
      ],
    ),
  ),
  DOMAIN_LAYERS.map((layer, index) =>
    forbidImports(
      [`src/domain/${layer}/**/*.ts`],
      [
        ...DOMAIN_LAYERS.slice(0, index),
        ...LAYERS.slice(0, LAYERS.indexOf('domain')),
        ...ADAPTER_DIRECTORIES,
        ...UNSHIPPED_DIRECTORIES,
      ],
    ),
  ),
  forbidImports(
    ADAPTER_DIRECTORIES.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    [...LAYERS.slice(0, LAYERS.indexOf('helpers')), ...UNSHIPPED_DIRECTORIES],
  ),
  forbidImports(
    ['App.tsx', 'registerApp.tsx'],
    [...ADAPTER_DIRECTORIES, ...UNSHIPPED_DIRECTORIES],
  ),
  forbidImports(['index.js'], UNSHIPPED_DIRECTORIES),
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^(@?react|@reduxjs)/]',
          message: 'The domain imports no React, Redux or native module.',
        },
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain takes the current time as a parameter.',
        },
      ],
    },
  },
);
