const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Expo Go and the browser build nothing native, so they need only the app's identity.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
};
