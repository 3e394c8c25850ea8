const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

/** Builds the app if its sources changed. Jest calls it before any worker starts, so that none race. */
module.exports = function buildApp() {
  execFileSync(process.execPath, [join(__dirname, '../../tools/build.mjs')], { stdio: 'inherit' });
};
