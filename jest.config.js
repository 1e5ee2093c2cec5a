const buildProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// Screen tests (.tsx) run under both platform presets; plain TypeScript tests run once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    buildProject('ios', ['**/__tests__/**/*.test.ts?(x)']),
    buildProject('android', ['**/__tests__/**/*.test.tsx']),
  ],
};
