import type { TestProject } from "vitest/node";

import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { APP_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from "../expo-cli";

declare module "vitest" {
    interface ProvidedContext {
        projectDirectory: string;
    }
}

const OUTPUT_DIRECTORY_NAMES = [".expo", "android", "dist", "ios"];

/** Prebuilds a copy of the app, because prebuild replaces android/, ios/ and package.json. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "kontor-prebuild-"));
    const projectDirectory = path.join(temporaryDirectory, "apps/mobile");
    await cp(APP_DIRECTORY, projectDirectory, {
        filter: (source) => !OUTPUT_DIRECTORY_NAMES.includes(path.relative(APP_DIRECTORY, source)),
        recursive: true,
    });
    for (const name of ["node_modules", "tsconfig.base.json"]) {
        await symlink(path.join(ROOT_DIRECTORY, name), path.join(temporaryDirectory, name));
    }

    await runExpoCommand(projectDirectory, ["prebuild", "--no-install"]);
    project.provide("projectDirectory", projectDirectory);
    return () => rm(temporaryDirectory, { recursive: true });
}
