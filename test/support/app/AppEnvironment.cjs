const { TestEnvironment } = require('jest-environment-node');
const initializeCanvasKit = require('canvaskit-wasm/full');
const { WebSocket } = require('ws');

let canvasKitPromise;

/** React Native's test environment, with a real WebSocket and with CanvasKit, through which Skia draws. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.WebSocket = WebSocket;
    // A test's own `process.env` is only a copy. The zone lasts until the end of the test.
    this.global.setDeviceTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.originalTimeZone;
  }
};
