/** Runs the app's sync code in Node against the real server. */
module.exports = {
  testMatch: ['<rootDir>/*.test.js'],
  testTimeout: 180_000,
  transform: { '\\.m?js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  globalSetup: './support/startServer.mjs',
  globalTeardown: './support/stopServer.mjs',
};
