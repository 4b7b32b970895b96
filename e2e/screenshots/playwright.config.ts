import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig(baseConfig, {
    testDir: ".",
    testMatch: "write-screenshots.ts",
    globalSetup: "./global-setup.ts",
    workers: "100%",
});
