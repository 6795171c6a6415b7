const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// The folder is named in src/platform/storage.native.ts.
const PATHS = `<?xml version="1.0" encoding="utf-8"?>
<paths>
  <files-path name="outputs" path="media/outputs/" />
</paths>
`;

/**
 * react-native-share's file provider serves only the cache and Downloads, and sends a null for any other file. An app's
 * resource takes the place of a library's of the same name, so this points it at the outputs.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const dir = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(dir, { recursive: true });
      await fs.writeFile(path.join(dir, 'share_download_paths.xml'), PATHS);
      return mod;
    },
  ]);
