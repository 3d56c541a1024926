const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Firebase's config files. Crash reports are built in only for a platform that has its file. */
module.exports = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};
