const appConfig = require('../../app/metro.config');

// A debug build asks Metro for `index` in the project root, which this makes dev/phone/index.js.
module.exports = { ...appConfig, projectRoot: __dirname };
