const path = require("node:path");

const appConfig = require("@kontor/mobile/tailwind.config");

module.exports = {
    ...appConfig,
    content: [...appConfig.content, path.join(__dirname, "{.,panel,stand-ins}/*.tsx")],
};
