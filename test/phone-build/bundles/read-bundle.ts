import { readFileSync } from "node:fs";
import path from "node:path";

import { inject } from "vitest";

interface Bundle {
    bytecode: Buffer;
    /** Every bundled module, as a path from the repository root with a leading slash. */
    sourcePaths: string[];
}

export function readBundle(platform: "android" | "ios"): Bundle {
    const metadata = JSON.parse(readExportedFile("metadata.json").toString());
    const bundlePath: string = metadata.fileMetadata[platform].bundle;
    return {
        bytecode: readExportedFile(bundlePath),
        sourcePaths: JSON.parse(readExportedFile(`${bundlePath}.map`).toString()).sources,
    };
}

function readExportedFile(filePath: string): Buffer {
    return readFileSync(path.join(inject("exportDirectory"), filePath));
}
