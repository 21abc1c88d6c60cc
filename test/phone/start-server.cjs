const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startServer() {
  globalThis.server = fork(`${__dirname}/server.ts`, { execArgv: ['--import', 'tsx'] });
  [process.env.EXPO_PUBLIC_API_URL] = await once(globalThis.server, 'message');
};
