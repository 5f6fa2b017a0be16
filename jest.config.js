// These are published as ES modules or with JSX left in, so Jest has to compile them.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// Compiling is most of a cold run. As under Metro, a library's imports load only when first used.
const library = (...plugins) => [
  'babel-jest',
  {
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { lazyImportExportTransform: true, unstable_transformProfile: 'hermes-stable' },
      ],
    ],
    plugins,
  },
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.js'],
  testSequencer: '<rootDir>/test/app/support/Sequencer.cjs',
  maxWorkers: 2,
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.js'],
  transform: {
    'node_modules/react-native-gesture-handler/.+\\.(js|tsx?)$': library(
      'react-native-worklets/plugin',
    ),
    'node_modules/.+\\.(js|tsx?)$': library(),
    // Screens are loaded with import(), which Jest does not run as it stands.
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED.join('|')})/)`,
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
