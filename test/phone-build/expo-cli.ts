import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");

export async function runExpoCommand(projectDirectory: string, args: string[]): Promise<void> {
    await promisify(execFile)(path.join(ROOT_DIRECTORY, "node_modules/.bin/expo"), args, {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", NODE_ENV: "production" },
    });
}
