import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

export function createPresenceDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { presenceLeases: { omissionReason: "A row lasts only while the app is open." } },
        eraseData: ({ userId }) =>
            database.deleteFrom("presenceLeases").where("userId", "=", userId).execute(),
    };
}
