import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { PasswordChange } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { getDeviceRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { endOtherSessions } from "../sessions/index.ts";
import { hashPassword, verifyPassword } from "./hashing.ts";
import { storePasswordHash } from "./repository.ts";
import { verifyThrottled } from "./throttling.ts";

/** The member's other devices must sign in again, and keep their local data. */
export async function changePassword(
    context: ServerContext,
    caller: Caller,
    { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
    const { ipAddress, orgId, userId } = caller;
    const { email, passwordHash } = await context.database
        .selectFrom("users")
        .select(["email", "passwordHash"])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    const isValid = await verifyThrottled(context, { email, ipAddress, kind: "password" }, () =>
        verifyPassword(passwordHash, currentPassword),
    );
    if (!isValid) {
        throw new ApiError("wrong_password", "currentPassword does not match");
    }

    const newPasswordHash = await hashPassword(newPassword);
    const otherDeviceIds = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        await storePasswordHash(transaction, userId, newPasswordHash);
        const deviceIds = await endOtherSessions(context, transaction, caller);
        await appendAuditEntry(context, transaction, caller, {
            action: "password.change",
            targetId: userId,
        });
        return deviceIds;
    });
    context.realtime.closeSockets(otherDeviceIds.map(getDeviceRoom), "session_expired");
}
