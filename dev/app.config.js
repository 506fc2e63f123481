const { version } = require('../package.json');

module.exports = {
  name: 'Daymark',
  slug: 'daymark',
  scheme: 'daymark',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
