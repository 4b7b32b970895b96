import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["test/**/*.test.ts"],
        // The server has no module-level state, so test files can share loaded modules.
        isolate: false,
        hookTimeout: 120_000,
        testTimeout: 60_000,
        expect: { poll: { timeout: 20_000 } },
    },
});
