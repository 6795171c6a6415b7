const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const onPath = (name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name));

const browserPath = [
  process.env.CHROMIUM_PATH ?? '',
  ...['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
].find(existsSync);

// Run as a command, this tells the tool installer whether a browser is there.
if (require.main === module) process.exit(browserPath ? 0 : 1);

module.exports = { browserPath };
