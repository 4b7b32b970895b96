import type { TestProject } from "vitest/node";

import path from "node:path";

import { APP_DIRECTORY, runExpoCommand } from "../expo-cli";

declare module "vitest" {
    interface ProvidedContext {
        exportDirectory: string;
    }
}

export async function setup(project: TestProject): Promise<void> {
    await runExpoCommand(APP_DIRECTORY, ["export", "--source-maps"]);
    project.provide("exportDirectory", path.join(APP_DIRECTORY, "dist"));
}
