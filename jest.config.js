const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // No test waits in real time, and no timer of a library outlives its test or fires outside `act`.
    fakeTimers: { enableGlobally: true },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/e2e/',
      '<rootDir>/server/',
      '<rootDir>/config/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  };
}

const toolingProject = { displayName: 'tooling', roots: ['<rootDir>/config'], transform: {} };

module.exports = {
  projects: [...['ios', 'android'].map(createProject), toolingProject],
  // A file's first render also transforms React Native, which is slow with a cold cache.
  testTimeout: 120_000,
};
