const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)` to a test file. A test sees only a copy of `process.env`, so
 * `TZ` must be set here, outside the sandbox. The original zone is restored after the file.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
