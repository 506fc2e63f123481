const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['app/api/schema.ts', '**/{.expo,dist,dist-web}/', '{android,ios,backend}/']),
  expoConfig,
  { rules: { 'max-lines': ['error', 400] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['app/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/services/native', '**/services/native/**'],
              message: 'Entry points pass service implementations to createRuntime.',
            },
          ],
        },
      ],
    },
  },
]);
