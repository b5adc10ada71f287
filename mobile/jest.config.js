module.exports = {
  // A cold first render compiles the whole app.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/testing/native-mocks.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
