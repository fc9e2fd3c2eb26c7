const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

/**
 * Excludes the iOS Documents directory from backups. It holds catalogs and offline images, which can be downloaded
 * again and would fill the user's iCloud storage. expo-file-system cannot set this attribute.
 */
module.exports = function withoutDocumentsBackup(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-documents-backup',
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
};
