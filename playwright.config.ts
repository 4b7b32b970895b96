import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
    testDir: "e2e",
    globalSetup: "./e2e/support/global-setup.ts",
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    workers: 2,
    reporter: "list",
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        actionTimeout: 45_000,
        locale: "en-GB",
        screenshot: "only-on-failure",
        timezoneId: "Europe/Berlin",
        viewport: { width: 390, height: 844 },
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
            args: [
                "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
                "--use-fake-device-for-media-stream=fps=10",
                "--use-fake-ui-for-media-stream",
            ],
        },
    },
});
