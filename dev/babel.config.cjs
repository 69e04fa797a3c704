module.exports = require('@amberlane/driver/babel.config');
