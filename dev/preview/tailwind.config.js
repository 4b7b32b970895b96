const appConfig = require("@kontor/mobile/tailwind.config");
const path = require("node:path");

module.exports = {
    ...appConfig,
    content: [...appConfig.content, path.join(__dirname, "{.,panel,stand-ins}/*.tsx")],
};
