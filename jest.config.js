const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@quidone',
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
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

/** Runs `test/app` with the platform-specific files, the libraries' too, that Metro resolves for `platform`. */
function createAppProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    testMatch: [
      '<rootDir>/test/app/*.test.js',
      `<rootDir>/test/app/${platform}/*.test.js`,
    ],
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
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
