import { defaultExclude, defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        // These tests restart a Janus of their own. JANUS_URLS shows that Janus is installed.
        exclude: [...defaultExclude, ...(process.env.JANUS_URLS ? [] : ["**/*.janus.test.ts"])],
        globalSetup: "../../dev/testing/global-setup.ts",
        hookTimeout: 60_000,
        testTimeout: 60_000,
        expect: { poll: { timeout: 25_000 } },
    },
});
