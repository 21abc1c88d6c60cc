module.exports = {
  testTimeout: 240_000,
  globalSetup: './start-server.cjs',
  globalTeardown: './stop-server.cjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/../..`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist', '<rootDir>/.data'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/phone/native-modules.cjs',
      '<rootDir>/test/phone/setup.cjs',
    ],
    moduleNameMapper: {
      // There is no native networking here, so axios goes through Node's.
      '^axios$': require.resolve('axios'),
      '^sql.js$': require.resolve('sql.js'),
    },
  })),
};
