const { expo: appConfig } = require('../mobile/app.json');

module.exports = {
  name: appConfig.name,
  slug: 'meguri-dev',
  scheme: appConfig.scheme,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
