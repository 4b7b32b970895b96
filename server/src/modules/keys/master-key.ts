import type { Config } from "../../config.ts";
import type { Database } from "../../database/database.ts";

import { OperatorError } from "../../operator-error.ts";
import { keySourceCipher } from "./key-source.ts";

/** Checks several rows, so that one damaged row does not stop the server. */
const SAMPLE_SIZE = 10;

/** With another key, the server would report readiness, fail most requests and store unusable rows. */
export async function assertMasterKeyMatches(database: Database, config: Config): Promise<void> {
    const rows = await database
        .selectFrom("orgKeys")
        .select(["encryptedSource", "orgId"])
        .limit(SAMPLE_SIZE)
        .execute();
    if (rows.length > 0 && !rows.some((row) => canDecrypt(config, row))) {
        throw new OperatorError(
            "MASTER_KEY does not decrypt the keys in the database at DATABASE_URL. " +
                "Set the key with which its organisations were created.",
        );
    }
}

function canDecrypt(
    config: Config,
    { encryptedSource, orgId }: { encryptedSource: Buffer; orgId: string },
): boolean {
    try {
        keySourceCipher.decrypt(config, orgId, encryptedSource);
        return true;
    } catch {
        return false;
    }
}
