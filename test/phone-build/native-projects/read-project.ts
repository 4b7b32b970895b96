import type { AndroidManifest, InfoPlist } from "expo/config-plugins.js";

import { readFile } from "node:fs/promises";
import path from "node:path";

import configPlugins from "expo/config-plugins.js";
import { parse as parsePlist } from "plist";
import { inject } from "vitest";

const { Manifest } = configPlugins.AndroidConfig;

/** `filePath` starts with android/ or ios/. */
export function readProjectFile(filePath: string): Promise<string> {
    return readFile(path.join(inject("projectDirectory"), filePath), "utf8");
}

export function readAndroidManifest(
    filePath = "android/app/src/main/AndroidManifest.xml",
): Promise<AndroidManifest> {
    return Manifest.readAndroidManifestAsync(path.resolve(inject("projectDirectory"), filePath));
}

export async function readAndroidApplication() {
    return Manifest.getMainApplicationOrThrow(await readAndroidManifest());
}

export async function readPlist(filePath = "ios/Kontor/Info.plist"): Promise<InfoPlist> {
    return parsePlist(await readProjectFile(filePath)) as InfoPlist;
}
