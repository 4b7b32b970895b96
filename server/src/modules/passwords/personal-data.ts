import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

export function createPasswordDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { passwordResetCodes: { omissionReason: "The row is the hash of a credential." } },
        eraseData: ({ userId }) =>
            database.deleteFrom("passwordResetCodes").where("userId", "=", userId).execute(),
    };
}
