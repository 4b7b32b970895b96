import type { PersonalDataHandler } from "../../api/personal-data.ts";
import type { ServerContext } from "../../context.ts";

export function createPasswordDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { passwordResetCodes: { omissionReason: "The row is the hash of a credential." } },
        eraseData: ({ userId }) =>
            database.deleteFrom("passwordResetCodes").where("userId", "=", userId).execute(),
    };
}
