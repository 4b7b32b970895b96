import type { TextAssetName } from "../src/platform/text-assets";

import { readFile } from "node:fs/promises";

export function readTextAsset(name: TextAssetName): Promise<string> {
    return name === "viewer-page"
        ? Promise.resolve("<!doctype html>")
        : readFile(require.resolve(`@kontor/client/${name.replace("-", "/")}.tsv`), "utf8");
}
