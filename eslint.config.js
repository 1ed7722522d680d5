const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

module.exports = defineConfig([
  {
    ignores: ['**/.expo', '**/dist', '.dev-data', 'android', 'ios', 'server', 'src/api/generated'],
  },
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**'],
    ignores: ['src/device/**', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@/device', '@/device/*'], message: 'Use useDeviceServices() instead.' },
            { group: ['@test/*'], message: 'Release code imports no test code.' },
          ],
        },
      ],
    },
  },
]);
