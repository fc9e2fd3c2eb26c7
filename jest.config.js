const babelTransform = { '\\.(mjs|jsx?)$': ['babel-jest', { presets: ['babel-preset-expo'] }] };

/** Screen tests (`*.test.jsx`) run once per platform. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'mobile',
    testMatch: ['<rootDir>/**/*.test.jsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/mobile', '<rootDir>/common', '<rootDir>/dev', '<rootDir>/admin'],
      testMatch: ['**/*.test.js'],
      transform: babelTransform,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
