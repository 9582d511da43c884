const { TestEnvironment } = require('jest-environment-node');
const initializeCanvasKit = require('canvaskit-wasm/full');
const { WebSocket } = require('ws');

let canvasKitPromise;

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
