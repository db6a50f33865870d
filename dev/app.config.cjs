const { expo } = require('../app/app.json');

// The product's own settings, with its files found from here.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../app/'));
