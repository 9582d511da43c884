const AppEnvironment = require('./AppEnvironment.cjs');

/** Adds the global `setDeviceTimeZone(name)`, which lasts for one test. A test's own `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends AppEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.originalTimeZone;
  }
};
