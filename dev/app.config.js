const { expo } = require('../app.json');

// Asset paths in the root config are relative to the root, which is this directory's parent.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
