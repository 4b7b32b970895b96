import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { createJsonEntry } from "../../hooks/personal-data.ts";

const IDENTITIES_PATH = "account/sso-identities.json";

export function createSsoDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { ssoIdentities: { archivePath: IDENTITIES_PATH } },
        listArchiveEntries: ({ userId }) => [
            createJsonEntry(IDENTITIES_PATH, () =>
                database
                    .selectFrom("ssoIdentities")
                    .select(["issuer", "subject"])
                    .where("userId", "=", userId)
                    .execute(),
            ),
        ],
        eraseData: ({ userId }) =>
            database.deleteFrom("ssoIdentities").where("userId", "=", userId).execute(),
    };
}
