const { require: requireTs } = require('tsx/cjs/api');

/** The screens run against the built server, on a database of its own. */
module.exports = async () => {
  const { cleanUp, scratchFolder, serve } = requireTs(
    '../../../server/test/support/process.ts',
    __filename,
  );
  process.env.TEST_SERVER_URL = (await serve({ DATA_DIR: scratchFolder() })).origin;
  globalThis.stopServer = cleanUp;
};
