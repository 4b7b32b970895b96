import type { Database } from "../../database/database.ts";
import type { EventInput } from "./schemas.ts";

/** Turns each active member's address in `externalEmails` into an entry of `attendeeIds`. */
export async function resolveMemberEmails(
    database: Database,
    orgId: string,
    input: EventInput,
): Promise<EventInput> {
    const members = await database
        .selectFrom("users")
        .select(["id", "email"])
        .where("orgId", "=", orgId)
        .where("status", "=", "active")
        .where((where) => where("email", "=", where.fn.any(where.val(input.externalEmails))))
        .execute();
    const memberEmails = members.map(({ email }) => email);
    return {
        ...input,
        attendeeIds: [...input.attendeeIds, ...members.map(({ id }) => id)],
        externalEmails: input.externalEmails.filter((email) => !memberEmails.includes(email)),
    };
}
