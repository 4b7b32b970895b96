module.exports = require("@kontor/mobile/babel.config");
