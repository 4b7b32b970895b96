import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig(baseConfig, {
    testDir: ".",
    testMatch: "write-screenshots.ts",
    globalSetup: "./global-setup.ts",
    // One test visits every screen. Each action has its own timeout.
    timeout: 0,
    use: {
        contextOptions: { reducedMotion: "reduce" },
        permissions: ["camera", "clipboard-read", "clipboard-write", "microphone"],
    },
});
