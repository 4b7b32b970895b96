import type { ServerContext } from "../context.ts";

import { getOperatorActor } from "../modules/audit/index.ts";
import { inviteMembers } from "../modules/invitations/index.ts";

/** Returns the invitation link with instructions for the operator. */
export async function inviteAdmin(
    context: ServerContext,
    orgId: string,
    email: string,
): Promise<string> {
    const { invitations } = await inviteMembers(context, getOperatorActor(orgId), {
        emails: [email],
        role: "admin",
    });
    return invitations
        .map(
            ({ expiresAt, link }) =>
                `Give this invitation to ${email}. It works once, until ${expiresAt}:\n${link}`,
        )
        .join("\n");
}
