import type { PersonalDataHandler } from "../../api/personal-data.ts";
import type { ServerContext } from "../../context.ts";

export function createPresenceDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { presenceLeases: { omissionReason: "A row lasts only while the app is open." } },
        eraseData: ({ userId }) =>
            database.deleteFrom("presenceLeases").where("userId", "=", userId).execute(),
    };
}
