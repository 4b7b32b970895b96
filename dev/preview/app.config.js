module.exports = {
    name: "Kontor preview",
    slug: "kontor-preview",
    platforms: ["web"],
    userInterfaceStyle: "automatic",
    extra: { serverPort: process.env.KONTOR_SERVER_PORT ?? "4000" },
    web: { favicon: "../../apps/mobile/assets/icon.png", output: "single" },
};
