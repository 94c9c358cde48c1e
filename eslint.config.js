const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Highest layer first. A layer imports from its own directories and from the layers below it.
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks', './src/data', './src/services', './src/theme', './src/i18n'],
  ['./src/storage'],
  ['./src/utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import from a layer above it.',
}));

const devZone = {
  target: ['./index.ts', './app', './src'],
  from: ['./dev', './e2e'],
  message: 'Only dev/ and tests may import from dev/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'artifacts', 'server', 'src/data/generated']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/ban-ts-comment': 'error',
      'max-lines': ['error', 300],
      // TypeScript already checks these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'ListFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement it.' },
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
]);
