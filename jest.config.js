const ignoredPaths = ['/node_modules/', '<rootDir>/.stack/'];
const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  modulePathIgnorePatterns: ['<rootDir>/.stack/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [...ignoredPaths, '\\.backend\\.test\\.ts$', '<rootDir>/src/native/'],
    },
    {
      displayName: 'component',
      preset: '@react-native/jest-preset',
      testMatch: ['**/__tests__/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/.stack/'],
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|@dr.pogodin|immer|react-redux|react-error-boundary|@?firebase))',
      ],
    },
    { ...nodeProject, displayName: 'backend', testMatch: ['**/__tests__/**/*.backend.test.ts'] },
  ],
};
