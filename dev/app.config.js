const { expo } = require('../app.json');

// Asset paths are relative to the project root, which is this directory for the dev entry.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { favicon: rootConfig.icon },
};
