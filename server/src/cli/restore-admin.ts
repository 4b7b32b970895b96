import type { ServerContext } from "../context.ts";

import { z } from "zod";

import { emailSchema } from "../api/schemas.ts";
import { getOperatorActor } from "../modules/audit/index.ts";
import { changeMemberRole, findMemberByEmail, reactivateMember } from "../modules/members/index.ts";
import { getEmailDomain } from "../modules/orgs/index.ts";
import { issueResetCode } from "../modules/passwords/index.ts";
import { unlinkMember } from "../modules/sso/index.ts";
import { defineCommand, runWithContext } from "./command.ts";
import { getOrgByDomain } from "./get-org.ts";
import { inviteAdmin } from "./invite-admin.ts";

export const restoreAdminCommand = defineCommand({
    name: "restore-admin",
    summary: "Make an address an active admin, and print its password reset code or invitation.",
    options: z.object({ email: emailSchema }),
    run: (config, { email }) => runWithContext(config, (context) => restoreAdmin(context, email)),
});

async function restoreAdmin(context: ServerContext, email: string): Promise<string> {
    const org = await getOrgByDomain(context, getEmailDomain(email));
    const actor = getOperatorActor(org.id);
    const existingMember = await findMemberByEmail(context.database, email);
    if (existingMember) {
        await reactivateMember(context, actor, existingMember.id);
        await changeMemberRole(context, actor, existingMember.id, "admin");
    }

    const member = await findMemberByEmail(context.database, email);
    if (member?.status !== "active") {
        return inviteAdmin(context, org.id, email);
    }
    if (org.ssoEnabled) {
        await unlinkMember(context, actor, member.id);
        return `${email} is an active admin, and signs in with SSO. If the identity provider is unusable, run disable-sso and then this command again.`;
    }
    const { code, expiresAt } = await issueResetCode(context, actor, member.id);
    return `${email} is an active admin. This code works once under "Forgot password?", until ${expiresAt}:\n${code}`;
}
