const path = require('node:path');
const { expo } = require('../app.json');

// The root config's asset paths are relative to the root, not to this directory.
const resolveAssetPath = (_, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? path.resolve(__dirname, '..', value)
    : value;

module.exports = JSON.parse(JSON.stringify(expo), resolveAssetPath);
