const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'uuid',
  '@shopify/flash-list',
];

function defineProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/native-libraries.js',
      '<rootDir>/test/setup/globals.js',
    ],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setup/global-setup.js',
  globalTeardown: '<rootDir>/test/setup/global-teardown.js',
  // The first render on a cold transform cache takes tens of seconds.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
  // Android runs everything. iOS runs what can differ by platform.
  projects: [
    defineProject('android', ['<rootDir>/**/*.test.{ts,tsx}']),
    defineProject('ios', ['<rootDir>/{test/acceptance,src/device}/**/*.test.{ts,tsx}']),
  ],
};
