const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)` that lasts for one test. A test cannot set
 * the zone itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.originalTimeZone;
  }
};
