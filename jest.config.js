const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const transformFor = (caller) => ({ '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] });

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.native.test.{ts,tsx}'],
  transform: transformFor({ name: 'metro', bundler: 'metro', platform }),
  moduleNameMapper,
});

module.exports = {
  // In CI the tests share as few as two cores with every other stage.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Globals are slow to look up in Jest's sandbox, which the property tests do millions of times.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.{js,ts}'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      transform: transformFor({ name: 'babel-jest' }),
      transformIgnorePatterns: ['/node_modules/(?!ffmpeg-kit-react-native/)'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
