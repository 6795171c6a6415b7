const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.native.test.{ts,tsx}'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.{js,ts}'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
