const { readFileSync } = require('node:fs');
const { require: requireTs } = require('tsx/cjs/api');

const support = (name) => requireTs(`../../../server/test/support/${name}.ts`, __filename);

/** The screens run against the built server. A second one stands for another church's. */
module.exports = async () => {
  const { cleanUp, scratchFolder, serve } = support('process');
  const { TLS_CERT, TLS_KEY } = support('certificate').certificate(scratchFolder());
  const [cert, key] = [TLS_CERT, TLS_KEY].map((file) => readFileSync(file, 'utf8'));
  process.env.TEST_TLS = JSON.stringify({ cert, key });
  for (const name of ['TEST_SERVER_URL', 'OTHER_SERVER_URL'])
    process.env[name] = (
      await serve({ DATA_DIR: scratchFolder(), TRUST_PROXY: '127.0.0.1', NEW_SCHOOLS: 'open' })
    ).origin;
  globalThis.stopServer = cleanUp;
};
