const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_STATEMENTS = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory, which holds the database and the photos,
 * from iCloud Backup. iOS has no Info.plist key for this, so the app delegate
 * sets the attribute at each launch.
 */
module.exports = function withoutICloudBackup(config) {
  return withAppDelegate(config, modConfig => {
    // mergeContents throws when the template has no line that matches `anchor`.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      tag: 'without-icloud-backup',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
