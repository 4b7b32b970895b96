module.exports = require("@kontor/mobile/tailwind.config");
