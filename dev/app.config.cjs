const { expo } = require('../app/app.json');

// The product's own settings, with its pictures found from here.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../app/assets/'));
