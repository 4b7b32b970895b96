import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";

import { randomUUID } from "node:crypto";

import { addMilliseconds } from "../../clock.ts";
import { acquireAdvisoryLock } from "../../database/advisory-lock.ts";
import { authorizeChannelAccess } from "../chat/index.ts";
import { AD_HOC_LINK_LIFETIME_MS, CHANNEL_CALL_REUSE_MS } from "./limits.ts";
import { issueCallLink } from "./links.ts";
import { replaceInvitees } from "./repository.ts";

/** Returns the id of a new ad-hoc call, or of the channel's current one. The first join starts it. */
export function createCall(
    context: ServerContext,
    caller: Caller,
    channelId?: string,
): Promise<string> {
    const now = context.clock.now();
    return context.database.transaction().execute(async (transaction) => {
        if (channelId !== undefined) {
            await authorizeChannelAccess(transaction, caller, channelId);
            const currentCall = await findCurrentChannelCall(transaction, channelId, now);
            if (currentCall !== undefined) {
                return currentCall.id;
            }
        }
        const call = await transaction
            .insertInto("calls")
            .values({
                channelId,
                createdAt: now,
                expiresAt: addMilliseconds(now, AD_HOC_LINK_LIFETIME_MS),
                hostId: caller.userId,
                id: randomUUID(),
                orgId: caller.orgId,
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        await issueCallLink(context, transaction, call);
        if (channelId === undefined) {
            await replaceInvitees(transaction, call, [caller.userId]);
        }
        return call.id;
    });
}

/** Holds a lock until commit, so that two members who tap at once get the same call. */
async function findCurrentChannelCall(
    transaction: Transaction,
    channelId: string,
    now: Date,
): Promise<{ id: string } | undefined> {
    await acquireAdvisoryLock(transaction, `calls:${channelId}`);
    return transaction
        .selectFrom("calls")
        .select("id")
        .where("channelId", "=", channelId)
        .where("status", "<>", "ended")
        .where((builder) =>
            builder.or([
                builder("status", "=", "live"),
                builder("createdAt", ">", addMilliseconds(now, -CHANNEL_CALL_REUSE_MS)),
            ]),
        )
        .orderBy("status", "desc")
        .executeTakeFirst();
}
