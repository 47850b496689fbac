// Serves each built function on a loopback port of its own, with the server that Cloud Run uses.
const { once } = require('node:events');
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');
const { http } = require('@google-cloud/functions-framework');
const { getTestServer } = require('@google-cloud/functions-framework/testing');
const { main } = require('../../../functions/package.json');

async function serveBuildsIn(folder) {
  const urls = {};
  for (const build of readdirSync(folder)) {
    urls[build] = {};
    for (const [name, handler] of Object.entries(require(resolve(folder, build, main)))) {
      http(`${build}-${name}`, handler);
      const server = getTestServer(`${build}-${name}`).listen(0, '127.0.0.1');
      // Otherwise a connection can be closed as idle just as a test sends on it.
      server.keepAliveTimeout = 0;
      await once(server, 'listening');
      urls[build][name] = `http://127.0.0.1:${server.address().port}`;
    }
  }
  return urls;
}

process.on('disconnect', () => process.exit());
serveBuildsIn(process.argv[2]).then(urls => process.send(urls));
