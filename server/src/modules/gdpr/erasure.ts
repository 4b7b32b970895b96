import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { DataSubject } from "../../hooks/personal-data.ts";
import type { ErasureState } from "./schemas.ts";

import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { idSchema } from "../../api/schemas.ts";
import { defineJob } from "../../jobs/job.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { anonymizeMember, assertActiveMembers, changeMember } from "../members/index.ts";

/** The retries outlast an outage of the org key. */
export const erasureJob = defineJob({
    name: "erase-member-data",
    payload: z.object({ orgId: idSchema, userId: idSchema }),
    isLongRunning: true,
    retryLimit: 10_000,
});

/** Removes the member's name and address at once, and leaves their content to `erasureJob`. */
export async function eraseMember(
    context: ServerContext,
    caller: Caller,
    userId: string,
    heirId: string,
): Promise<void> {
    const { orgId } = caller;
    await changeMember(context, caller, userId, {
        action: "member.erase",
        isApplied: (member) => member.status === "erased",
        async apply(transaction) {
            await anonymizeMember(transaction, userId);
            await assertActiveMembers(transaction, orgId, [heirId]);
            // What the member has yet to inherit goes to their own heir.
            await transaction
                .updateTable("memberErasures")
                .set({ heirId })
                .where("heirId", "=", userId)
                .where("completedAt", "is", null)
                .execute();
            await transaction
                .insertInto("memberErasures")
                .values({ heirId, orgId, userId })
                .execute();
            await context.jobs.enqueue(transaction, erasureJob, { orgId, userId });
        },
    });
}

export async function getErasureState(
    { database }: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<ErasureState> {
    const { completedAt, heirId } = await database
        .selectFrom("memberErasures")
        .select(["completedAt", "heirId"])
        .where((where) => where.and({ orgId, userId }))
        .executeTakeFirstOrThrow(
            () => new ApiError("not_found", `No erasure has userId ${userId}`),
        );
    return { completedAt: completedAt?.toISOString() ?? null, heirId };
}

export async function runErasure(context: ServerContext, subject: DataSubject): Promise<void> {
    const { heirId } = await getErasureState(context, subject);
    for (const handler of context.personalDataHandlers) {
        await handler.eraseData?.({ ...subject, heirId });
    }
    await context.database
        .updateTable("memberErasures")
        .set({ completedAt: context.clock.now() })
        .where("userId", "=", subject.userId)
        .execute();
    context.realtime.invalidateResource(getOrgRoom(subject.orgId), "erasure");
}
