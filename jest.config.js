/** Screen tests (`*.test.jsx`) run once per platform. */
function createScreenProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'mobile',
    testMatch: ['<rootDir>/**/*.test.jsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|flatbush|flatqueue)',
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/mobile', '<rootDir>/common', '<rootDir>/dev', '<rootDir>/admin'],
      testMatch: ['**/*.test.js'],
      transform: { '\\.(mjs|jsx?)$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!flatbush|flatqueue)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
