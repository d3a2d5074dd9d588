const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@noble))',
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper,
      testMatch: ['<rootDir>/{src,dev,tests/acceptance}/**/*.test.{js,jsx}'],
    },
    {
      displayName: 'build',
      testEnvironment: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/{plugins,scripts,targets,wear,tests/prebuild}/**/*.test.js'],
    },
  ],
};
