const { once } = require('node:events');

module.exports = async function stopAppTestServer() {
  globalThis.appTestServerProcess.disconnect();
  await once(globalThis.appTestServerProcess, 'exit');
};
