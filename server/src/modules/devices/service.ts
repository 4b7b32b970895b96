import type { Caller } from "../../api/caller.ts";
import type { Page, PageQuery } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { Device } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { canManageDevices } from "./policy.ts";
import { listActiveDevices } from "./repository.ts";
import { announceRevocation, revokeDevices } from "./revocation.ts";

export async function listDevices(
    { database }: ServerContext,
    caller: Caller,
    userId: string,
    pageQuery: PageQuery,
): Promise<Page<Device>> {
    const owner = await database
        .selectFrom("users")
        .select(["id as userId", "orgId"])
        .where("id", "=", userId)
        .executeTakeFirst();
    if (owner === undefined || !canManageDevices(caller, owner)) {
        throw new ApiError("not_found", `The devices of member ${userId} were not found`);
    }
    return listActiveDevices(database, userId, pageQuery);
}

/** Revoking the caller's own device is a sign-out. A repeated revocation changes nothing. */
export async function revokeDevice(
    context: ServerContext,
    caller: Caller,
    deviceId: string,
): Promise<void> {
    const revocation = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, caller.orgId);
        const device = await transaction
            .selectFrom("devices")
            .select(["orgId", "revokedAt", "userId"])
            .where("id", "=", deviceId)
            .executeTakeFirst();
        if (device === undefined || !canManageDevices(caller, device)) {
            throw new ApiError("not_found", `Device ${deviceId} was not found`);
        }
        const { orgId, revokedAt, userId } = device;
        if (revokedAt !== null) {
            return null;
        }
        const result = await revokeDevices(context, transaction, {
            deviceId,
            orgId,
            reason: "device_revoked",
            userId,
        });
        await appendAuditEntry(context, transaction, caller, {
            action: deviceId === caller.deviceId ? "auth.sign_out" : "device.revoke",
            subjectId: userId,
            targetId: deviceId,
        });
        return result;
    });
    if (revocation !== null) {
        await announceRevocation(context, revocation);
    }
}
