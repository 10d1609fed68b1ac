import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/test/**', '**/*.config.{ts,mts}'];
const reactFiles = ['{apps/mobile,apps/booking-web,packages/ui,packages/booking}/**/*.{js,ts,tsx}'];
const phoneFiles = ['apps/mobile/src/**', 'packages/*/src/**'].map((directory) => `${directory}/*.{ts,tsx}`);
// TypeScript's DOM library declares these, and the browser preview has them.
const browserOnlyGlobals = [
  'BroadcastChannel',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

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
      'no-restricted-globals': [
        'error',
        ...browserOnlyGlobals.map((name) => ({ name, message: 'React Native lacks this API. Use AppDependencies.' })),
        { name: 'Intl', message: 'Hermes implements only part of Intl. Use @salon/domain/formatters.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted. Use [...array].sort().' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks throwIfAborted. Read aborted." },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'temporal-polyfill',
              message:
                'Its time zones depend on Intl, which is incomplete in Hermes. Use @salon/domain/amsterdam-time.',
            },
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
