import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        globalSetup: "../../dev/testing/global-setup.ts",
        hookTimeout: 60_000,
        testTimeout: 60_000,
        expect: { poll: { timeout: 25_000 } },
    },
});
