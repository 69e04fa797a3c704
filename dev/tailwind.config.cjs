module.exports = require('@amberlane/driver/tailwind.config');
