import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Each layer may import from those after it, and never from those before it. */
function oneWay(root, layers, more = []) {
  return layers.map((names, index) => {
    const above = layers.slice(0, index).flat();
    const upward = {
      regex: `^(\\.\\./)+(${above.join('|')})(/|$)`,
      message: 'Imports run one way.',
    };
    return {
      files: [names].flat().map((name) => `${root}/${name}/**`),
      rules: {
        'no-restricted-imports': ['error', { patterns: [...more, ...(index ? [upward] : [])] }],
      },
    };
  });
}

const not = (regex, message) => ({ regex, message });

const NOT_THE_APP = not('/app/src', 'Share code through the core.');

/** The server's features that others build on, from the top down. The rest lie above them. */
const BUILT_ON = [
  'account',
  'schools',
  'members',
  'attendance',
  'observations',
  'people',
  'enrollments',
  'rolls',
  'announcements',
  'auth',
  'history',
  'regions',
  'units',
  'copies',
];
const FEATURES = [
  ...readdirSync(new URL('server/src/features', import.meta.url)).filter(
    (name) => !name.endsWith('.ts') && !BUILT_ON.includes(name),
  ),
  ...BUILT_ON,
];

const message = 'Hermes, which runs the phone apps, lacks this on one system or both.';
const lacking = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message }));

const NOT_IN_HERMES = [
  ...lacking(undefined, ['toSorted', 'formatToParts', 'formatRange', 'formatRangeToParts']),
  ...lacking('Object', ['groupBy']),
  ...lacking('Map', ['groupBy']),
  ...lacking('Array', ['fromAsync']),
  ...lacking('Intl', [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ]),
];

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', '**/test-results/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-sequences': ['error', { allowInParentheses: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}', 'app/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{core,app}/src/**/*.{ts,tsx}', 'app/{App.tsx,index.ts}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'SharedArrayBuffer', 'Atomics', 'WebAssembly'].map((name) => ({
          name,
          message,
        })),
      ],
    },
  },
  {
    files: ['app/*.js', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...oneWay(
    'core/src',
    ['contract', 'rules', 'text', 'languages'],
    [not('^node:|/(server|app)/', 'The core does no I/O.')],
  ),
  ...oneWay('server/src', ['cli', 'http', 'features', 'access', 'db', 'support'], [NOT_THE_APP]),
  ...oneWay('server/src/features', FEATURES, [
    NOT_THE_APP,
    not('^(\\.\\./)+(cli|http)/', 'Imports run one way.'),
  ]),
  ...oneWay(
    'app/src',
    [
      'navigation',
      'screens',
      'components',
      'hooks',
      'state',
      ['api', 'kv', 'device'],
      'utils',
      'i18n',
      ['constants', 'types'],
    ],
    [
      not('/server/', 'Share code through the core.'),
      not('^(date-fns|@expo/vector-icons)$', 'Import by deep path, to keep the bundle small.'),
    ],
  ),
);
