const { TestEnvironment } = require('jest-environment-node');
const initializeCanvasKit = require('canvaskit-wasm/full');
const { WebSocket } = require('ws');

let canvasKitPromise;

// Freeing a large heap can take longer than the half second that Jest gives a worker to exit. `beforeExit` fires only
// once nothing is pending, so Jest still reports a leaked timer or socket.
if (process.send) process.once('beforeExit', () => process.exit());

/** React Native's test environment, with a real WebSocket and with CanvasKit, through which Skia draws. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.WebSocket = WebSocket;
  }
};
