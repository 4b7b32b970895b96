// Metro reads only this manifest; the development build itself comes from apps/mobile.
module.exports = {
    name: "Kontor",
    slug: "kontor",
    scheme: "kontor",
    platforms: ["ios", "android"],
    userInterfaceStyle: "automatic",
    extra: { serverPort: process.env.KONTOR_SERVER_PORT ?? "4000" },
    plugins: [],
};
