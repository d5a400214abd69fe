const path = require('node:path');
const releaseConfig = require('@komora/mobile/metro.config.js');

// Debug builds request dev/phone/index.bundle, a path relative to the repository root.
module.exports = {
  ...releaseConfig,
  server: { ...releaseConfig.server, unstable_serverRoot: path.resolve(__dirname, '../..') },
};
