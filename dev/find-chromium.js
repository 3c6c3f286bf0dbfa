const which = require('which');

const findChromium = () => process.env.CHROMIUM_PATH ?? which.sync('chromium');

module.exports = { findChromium };
