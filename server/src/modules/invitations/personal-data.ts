import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

export function createInvitationDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { invitations: { omissionReason: "The row is deleted when the member joins." } },
        eraseData: ({ userId }) =>
            database.deleteFrom("invitations").where("userId", "=", userId).execute(),
    };
}
