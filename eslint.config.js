const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const restrictImports = (target, directories, message) => ({
  target,
  from: directories.map((directory) => `./${directory}`),
  message,
});

const UI_DIRECTORIES = ['src/screens', 'src/navigation'];

module.exports = defineConfig([
  globalIgnores(['dist', 'server', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictImports(
              ['./src', './index.ts'],
              ['dev', 'test', 'e2e', 'scripts'],
              'Production code must not import development or test code.',
            ),
            restrictImports(
              './src/components',
              [...UI_DIRECTORIES, 'src/hooks', 'src/store', 'src/api'],
              'The design system must not depend on the API, the stores or the screens.',
            ),
            restrictImports(
              ['./src/hooks', './src/store'],
              ['src/screens'],
              'Hooks and stores must not depend on screens.',
            ),
            restrictImports(
              ['./src/api', './src/services', './src/utils'],
              [...UI_DIRECTORIES, 'src/hooks', 'src/store', 'src/components'],
              'API modules and services must not depend on the layers above them.',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
]);
