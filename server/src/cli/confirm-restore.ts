import type { ServerContext } from "../context.ts";

import { z } from "zod";

import { confirmRestore } from "../database/identity.ts";
import { revokeDevices } from "../modules/devices/index.ts";
import { lockOrgAccounts } from "../modules/orgs/index.ts";
import { defineCommand, runWithContext } from "./command.ts";

export const confirmRestoreCommand = defineCommand({
    name: "confirm-restore",
    summary: "Let the server start on a restored database. With yes, revoke every device first.",
    options: z.object({ "lost-changes": z.enum(["yes", "no"], "must be yes or no") }),
    run: (config, options) =>
        runWithContext(config, async (context) => {
            const deviceCount =
                options["lost-changes"] === "yes" ? await revokeAllDevices(context) : 0;
            await confirmRestore(context.database);
            return `Revoked devices: ${deviceCount}. The server can start.`;
        }),
});

/** Returns the number of devices. An interrupted run can be repeated. */
async function revokeAllDevices(context: ServerContext): Promise<number> {
    const members = await context.database
        .selectFrom("devices")
        .select(["orgId", "userId"])
        .distinct()
        .where("revokedAt", "is", null)
        .execute();
    let deviceCount = 0;
    for (const member of members) {
        const { deviceIds } = await context.database.transaction().execute(async (transaction) => {
            await lockOrgAccounts(transaction, member.orgId);
            return revokeDevices(context, transaction, { ...member, reason: "device_revoked" });
        });
        deviceCount += deviceIds.length;
    }
    return deviceCount;
}
