const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.server.disconnect();
  await once(globalThis.server, 'exit');
};
