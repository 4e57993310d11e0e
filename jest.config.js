const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

// Reading a global through Jest's sandbox is slow, which dominates the tests that play many sessions or rounds.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/sharedTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    // CommonJS builds run as they are, except react-native-svg's `class Symbol`, which redeclares an injected global.
    'node_modules/.+/commonjs/(?!elements/Symbol).+\\.js$',
  ],
};

/** Runs `directories` with the platform-specific files, the libraries' too, that Metro resolves for `platform`. */
function createAppProject(platform, directories) {
  return {
    ...baseProject,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    testMatch: directories.map(directory => `<rootDir>/${directory}/*.test.js`),
  };
}

module.exports = {
  // The default is one worker on two cores.
  maxWorkers: 2,
  // A worker would reach 2 GB, and freeing that takes longer than the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '1GB',
  // This timeout only bounds a failure, so it allows for a slow machine and an empty Babel cache.
  testTimeout: 180_000,
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/app/'],
    },
    createAppProject('ios', ['test/app', 'test/app/device']),
    createAppProject('android', ['test/app/android', 'test/app/device']),
  ],
};
