import { defineConfig } from "vitest/config";

// Each project's set-up builds once for all of its test files, and only if one of them is selected.
export default defineConfig({
    test: {
        projects: ["bundles", "native-projects"].map((name) => ({
            test: {
                name,
                globalSetup: `${name}/global-setup.ts`,
                include: [`${name}/*.test.ts`],
                testTimeout: 60_000,
            },
        })),
    },
});
