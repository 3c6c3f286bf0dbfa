const phone = require('jest-expo/ios/jest-preset');

// West of UTC, where a day that strays through UTC lands on the wrong date.
process.env.TZ ??= 'America/Chicago';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  // The first screen test of a cold run also compiles the app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/lib/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/lib/services/'],
      transform: phone.transform,
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{test,lib/services}/**/*.test.{ts,tsx}'],
      moduleNameMapper,
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/seed-properties.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.js'],
    },
  ],
};
