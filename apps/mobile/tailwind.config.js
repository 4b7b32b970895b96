const path = require("node:path");

const { platformSelect } = require("nativewind/theme");

const { radii, tailwindColors } = require("./src/theme/tokens");

/** @type {import("tailwindcss").Config} */
module.exports = {
    content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
    // NativeWind drops these classes. Use the style `fontVariant`.
    corePlugins: { fontVariantNumeric: false },
    // Themes switch through CSS variables; "media" would make NativeWind reject a forced scheme.
    darkMode: "class",
    presets: [require("nativewind/preset")],
    theme: {
        colors: { ...tailwindColors, black: "#000", transparent: "transparent", white: "#fff" },
        extend: {
            borderRadius: radii,
            fontFamily: { mono: platformSelect({ default: "monospace", ios: "Menlo" }) },
        },
    },
};
