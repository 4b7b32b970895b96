import type { DevServer } from "../../dev/dev-server.ts";

import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Returns those of `texts` that a `pg_dump` contains, as text in any case or as `bytea`. */
export async function findTextsInDump(server: DevServer, texts: string[]): Promise<string[]> {
    const { stdout } = await promisify(execFile)("pg_dump", [server.context.config.DATABASE_URL], {
        maxBuffer: Infinity,
    });
    const dump = stdout.toLowerCase();
    return texts.filter(
        (text) =>
            dump.includes(text.toLowerCase()) || dump.includes(Buffer.from(text).toString("hex")),
    );
}
