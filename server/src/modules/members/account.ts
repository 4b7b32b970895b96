import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { Account } from "./schemas.ts";

import { HOUR_MS } from "../../clock.ts";
import { getOrg } from "../orgs/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { getMember, updateMember } from "./directory.ts";
import { changeMember } from "./member-change.ts";

// Each rename makes every connected device of the org send a request.
const RENAME_LIMIT: RateLimit = { name: "member-rename", maxCount: 20, windowMs: HOUR_MS };

export async function getAccount({ database }: ServerContext, caller: Caller): Promise<Account> {
    const [member, org, { passwordHash, passwordResetAt }] = await Promise.all([
        getMember(database, caller.orgId, caller.userId),
        getOrg(database, caller.orgId),
        database
            .selectFrom("devices")
            .innerJoin("users", "users.id", "devices.userId")
            .select(["passwordHash", "passwordResetAt"])
            .where("devices.id", "=", caller.deviceId)
            .executeTakeFirstOrThrow(),
    ]);
    return {
        hasPassword: passwordHash !== null && !org.ssoEnabled,
        member,
        org,
        passwordResetAt: passwordResetAt?.toISOString() ?? null,
    };
}

export async function renameMember(
    context: ServerContext,
    caller: Caller,
    displayName: string,
): Promise<void> {
    await enforceRateLimit(context, RENAME_LIMIT, caller.userId);
    await changeMember(context, caller, caller.userId, {
        action: "member.rename",
        isApplied: (member) => member.displayName === displayName,
        apply: (transaction) => updateMember(transaction, caller.userId, { displayName }),
    });
}
