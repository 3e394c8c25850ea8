const { default: Sequencer } = require('@jest/test-sequencer');

// On a new machine Jest has no timings, and would start the slowest files last. Files without screens follow them,
// so that one file has compiled React Native before the other screen tests need it.
const ORDER = [/phone-bundles/, /acceptance.phone/, /tour\.test/, /browser.acceptance/, /\.ts$/, /\.tsx$/];

const rank = ({ path }) => ORDER.findIndex((pattern) => pattern.test(path));

module.exports = class SlowestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rank(a) - rank(b));
  }
};
