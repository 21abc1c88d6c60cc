const { expo } = require('../app.json');

// Expo Go and the browser build no native project, so they need no plugins or native icons.
const { plugins, icon, android, ...shared } = expo;

module.exports = {
  ...shared,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
