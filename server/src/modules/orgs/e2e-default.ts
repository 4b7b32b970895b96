import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";

import { z } from "zod";

import { defineRoute } from "../../http/route.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";

export function createE2eDefaultRoute(context: ServerContext): Route {
    return defineRoute({
        operationId: "setE2eDefault",
        method: "put",
        path: "/org/e2e-default",
        summary: "Set whether new channels and DMs are preset to end-to-end encryption",
        access: "admin",
        input: { body: z.object({ e2eDefault: z.boolean() }) },
        output: z.void(),
        handle: ({ body, caller }) => setE2eDefault(context, caller, body.e2eDefault),
    });
}

async function setE2eDefault(
    context: ServerContext,
    caller: Caller,
    e2eDefault: boolean,
): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        const { numUpdatedRows } = await transaction
            .updateTable("orgs")
            .set({ e2eDefault })
            .where("id", "=", caller.orgId)
            .where("e2eDefault", "<>", e2eDefault)
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0n) {
            await appendAuditEntry(context, transaction, caller, {
                action: "settings.e2e_default",
                targetId: caller.orgId,
            });
        }
    });
    context.realtime.invalidateResource(getOrgRoom(caller.orgId), "account");
}
