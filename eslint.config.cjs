const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import the rows below its own. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'db'],
  ['constants'],
];
const TESTS = ['**/*.test.{ts,tsx}'];
const TOOLING = {
  regex: '(^@|^\\.+|^@wordwren)/(\\.\\./)*(dev|test|bench)(/|$)',
  message: 'Shipped code imports no tooling.',
};

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
  };
}

const layerRules = APP_LAYERS.flatMap((row, depth) =>
  row.map((layer) => {
    const closed = [...APP_LAYERS.slice(0, depth + 1).flat(), 'server', 'core'].filter(
      (name) => name !== layer,
    );
    return forbidImports(
      [`${layer}/**`],
      {
        regex: `^@/(${closed.join('|')})/|^@wordwren/server`,
        message: `${layer}/ imports only the layers below it.`,
      },
      { regex: '^\\.\\./', message: 'Use @/ outside the current folder.' },
    );
  }),
);

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'test-results/'] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layerRules,
  forbidImports(['index.ts']),
  forbidImports(['server/**'], {
    regex: '^@/|^react|^expo',
    message: 'The server imports only core.',
  }),
  forbidImports(['core/**'], { regex: '^(?!\\.|zod$|date-fns)', message: 'core stays pure.' }),
  {
    files: [...APP_LAYERS.flat(), 'core'].map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['Segmenter', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((use) => ({ ...use, message: NOT_IN_HERMES })),
        { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet or a toast.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
          message: NOT_IN_HERMES,
        },
      ],
    },
  },
  // Playwright names its fixture callback `use`.
  { files: ['test/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
