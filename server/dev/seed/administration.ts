import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { DAY_MS, MINUTE_MS } from "../../src/clock.ts";
import { appendAuditEntry } from "../../src/modules/audit/index.ts";
import { inviteMembers } from "../../src/modules/invitations/index.ts";
import { deactivateMember } from "../../src/modules/members/index.ts";
import { createMemberFixture } from "../fixtures/accounts.ts";
import { backdateContext } from "./seeded-org.ts";

const SIGN_IN_AGE_MINUTES = { marek: 190, tomas: 154, anna: 113, sofia: 71 };

/** Adds pending invitations, a deactivated member and recent sign-ins. */
export async function seedAdministration(context: ServerContext, org: SeededOrg): Promise<void> {
    const admin = org.getCaller("anna");
    await inviteMembers(backdateContext(context, 2 * DAY_MS), admin, {
        emails: [`ines.moreau@${org.domain}`, `lukas.berger@${org.domain}`],
        role: "member",
    });

    const formerMember = await createMemberFixture(context, org.id, {
        displayName: "Peter Roth",
        email: `peter.roth@${org.domain}`,
    });
    await deactivateMember(backdateContext(context, DAY_MS), admin, formerMember.id);

    await context.database.transaction().execute(async (transaction) => {
        for (const [firstName, ageMinutes] of Object.entries(SIGN_IN_AGE_MINUTES)) {
            const caller = org.getCaller(firstName);
            const pastContext = backdateContext(context, ageMinutes * MINUTE_MS);
            await appendAuditEntry(pastContext, transaction, caller, {
                action: "auth.sign_in",
                targetId: caller.deviceId,
            });
        }
    });
}
