import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/test/**', '**/*.config.{ts,mts}'];
const reactFiles = ['{apps/mobile,apps/booking-web,packages/ui,packages/booking}/**/*.{js,ts,tsx}'];
const phoneFiles = ['apps/mobile/src/**', 'packages/*/src/**'].map((directory) => `${directory}/*.{ts,tsx}`);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/compiled-locales', '**/expo-env.d.ts']),
  {
    files: reactFiles,
    extends: [expoConfig],
    // tsc and dependency-cruiser check imports.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  {
    files: ['**/*.{mjs,ts,mts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'no-duplicate-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: phoneFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted. Use [...array].sort().' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>. The index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
);
