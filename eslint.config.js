const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory of `src/` imports only from the directories after it. */
const LAYERS = [
  'router',
  'view',
  'components',
  'hook',
  'redux',
  'db',
  'device',
  'formats',
  'drawing',
  'survey',
  'types',
  'assets',
];

/** The libraries that each pure directory may import. */
const PURE_LAYER_LIBRARIES = { formats: ['zod'], drawing: ['simplify-js'], survey: [] };

const TOOLING_PATTERN = {
  regex: '^\\.\\.?/(.*/)?(dev|test)/',
  message: 'The app must not import from dev/ or test/.',
};

function createLayerConfig(layer, index) {
  const patterns = [TOOLING_PATTERN];
  const libraries = PURE_LAYER_LIBRARIES[layer];
  if (libraries) {
    patterns.push({
      regex: `^(?!${['\\.', ...libraries].join('|')})`,
      message: `src/${layer} may import only these libraries: [${libraries.join(', ')}].`,
    });
  }
  const zones = LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
  }));
  return {
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      ...(zones.length > 0 && { 'import/no-restricted-paths': ['error', { zones }] }),
    },
  };
}

module.exports = defineConfig([
  { ignores: ['.expo/', 'android/', 'ios/', 'artifacts/', '**/dist/'] },
  expoConfig,
  {
    files: ['{src,dev}/**/*.{ts,tsx}', '*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [TOOLING_PATTERN] }],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser code belongs in dev/.' },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
]);
