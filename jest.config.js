const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@quidone',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/sharedTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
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
