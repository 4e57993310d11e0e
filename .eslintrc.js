const toPaths = names => names.map(name => `./src/${name}`);

/** Each layer may import only from itself and from the layers before it. */
const LAYERS = [
  ['utils'],
  ['content'],
  ['modules'],
  ['services'],
  ['store'],
  ['config', 'theme'],
  ['context', 'hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(index + 1).flat()),
}));

const COLOR_LITERAL_PATTERN = /^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\(|white$|black$)/i;
const THEME_MESSAGE =
  'Import from src/theme only, and read colours with useTheme() or createThemedStyles().';

const DISCARDED_ERROR_SELECTORS = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"][arguments.0.params.length=0]',
  'CallExpression[callee.property.name="then"][arguments.1.params.length=0]',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android/', '/ios/', 'build/', 'test-results/'],
  settings: {
    'import/ignore': ['node_modules', '\\.json$'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': {
      node: { extensions: ['.js', '.ts', '.tsx', '.json'] },
    },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: '.', from: ['./dev', './test', './scripts'] },
              ...layerZones,
            ],
          },
        ],
      },
    },
    {
      files: ['index.js', 'App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [{ group: ['**/theme/*'], message: THEME_MESSAGE }] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_LITERAL_PATTERN}]`,
            message: THEME_MESSAGE,
          },
          {
            selector: DISCARDED_ERROR_SELECTORS.join(', '),
            message: 'Take the error, and pass it to logger.logError.',
          },
        ],
      },
    },
    {
      files: ['src/modules/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'zustand*'] },
        ],
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take the time as a parameter.',
          },
        ],
      },
    },
    {
      files: ['test/**/*.js'],
      env: { browser: true, node: true, es2022: true },
    },
  ],
};
