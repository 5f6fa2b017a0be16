const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**'];
const SERVER = ['**/server/**', '@awaybook/server/**'];
const APP = ['../**/src/**'];

const importsNone = (files, ...groups) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [...TOOLING, ...groups.flat()] }] },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['dist', 'build', 'test-results', '!.*.js'],
  rules: {
    curly: 'off',
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { sourceType: 'module', ecmaVersion: 'latest' } },
    { files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'], env: { node: true } },
    {
      files: ['web/**', 'src/platform/web/**', 'test/browser/**', 'bench/**'],
      env: { browser: true },
    },

    // Imports run one way: screens → components, hooks → services, store → rules ← server.
    importsNone(['./index.js', 'web/**'], SERVER),
    importsNone(['src/**'], SERVER, ['**/platform/phone/**', '**/platform/web/**']),
    importsNone(['src/{components,hooks}/**'], SERVER, ['**/platform/*/**', '**/screens/**']),
    importsNone(['src/{services,store,theme,utils,config}/**'], SERVER, [
      '**/platform/*/**',
      '**/screens/**',
      '**/components/**',
      '**/hooks/**',
    ]),
    importsNone(['server/**'], APP),
    importsNone(['rules/**'], SERVER, APP, ['node:*', 'react', 'react-native', 'pg']),
  ],
};
