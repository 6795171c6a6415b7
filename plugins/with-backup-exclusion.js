const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag covers everything beneath the folder, whose name is set in src/platform/storage.native.ts.
const EXCLUDE_MEDIA_FOLDER = `    do {
      var mediaFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("media", isDirectory: true)
      try FileManager.default.createDirectory(at: mediaFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try mediaFolder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the media folder from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps users' files out of iCloud backups, for which no Expo API exists. Prebuild fails if the anchor is gone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_MEDIA_FOLDER,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
