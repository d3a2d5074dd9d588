const which = require('which');

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the `chromium` executable on PATH. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}

module.exports = { findChromium };
