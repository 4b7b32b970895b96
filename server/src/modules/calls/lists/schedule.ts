import type { Caller } from "../../../api/caller.ts";
import type { Page, PageQuery } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { RecentCall, UpcomingCall } from "../schemas.ts";

import { z } from "zod";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../../api/schemas.ts";
import { addMilliseconds } from "../../../clock.ts";
import { createTitleDecryptor } from "../encryption.ts";
import { UPCOMING_RANGE_MS } from "../limits.ts";

const sortKeySchema = z.tuple([timestampSchema.transform((time) => new Date(time)), idSchema]);

export async function listUpcomingCalls(
    context: ServerContext,
    { orgId, userId }: Caller,
    { cursor, limit }: PageQuery,
): Promise<Page<UpcomingCall>> {
    const now = context.clock.now();
    const sortKey = parseCursor(sortKeySchema, cursor);
    let query = context.database
        .selectFrom("callInvitees")
        .innerJoin("calls", "calls.id", "callInvitees.callId")
        .innerJoin("callOccurrences", "callOccurrences.callId", "calls.id")
        .select(["calls.id as callId", "encryptedTitle", "endsAt", "hostId", "startsAt"])
        .select((builder) =>
            builder
                .selectFrom("callInvitees as attendees")
                .select(builder.fn.countAll<number>().as("count"))
                .whereRef("attendees.callId", "=", "calls.id")
                .$asScalar()
                .as("attendeeCount"),
        )
        .where("userId", "=", userId)
        .where("callInvitees.expiresAt", ">", now)
        .where("callOccurrences.orgId", "=", orgId)
        .where("endsAt", ">", now)
        .where("startsAt", "<", addMilliseconds(now, UPCOMING_RANGE_MS))
        .orderBy("startsAt")
        .orderBy("calls.id")
        .limit(limit + 1);
    if (sortKey !== null) {
        query = query.where((builder) =>
            builder(builder.refTuple("startsAt", "calls.id"), ">", builder.tuple(...sortKey)),
        );
    }
    const decryptTitle = await createTitleDecryptor(context, orgId);
    const calls = (await query.execute()).map(({ encryptedTitle, ...row }) => ({
        ...row,
        endsAt: row.endsAt.toISOString(),
        startsAt: row.startsAt.toISOString(),
        title: decryptTitle(row.callId, encryptedTitle),
    }));
    return createPage(calls, limit, ({ callId, startsAt }) => [startsAt, callId]);
}

export async function listRecentCalls(
    context: ServerContext,
    { orgId, userId }: Caller,
    { channelId, cursor, limit }: PageQuery & { channelId?: string },
): Promise<Page<RecentCall>> {
    const sortKey = parseCursor(sortKeySchema, cursor);
    let query = context.database
        .selectFrom("callHistoryEntries as entries")
        .innerJoin("calls", "calls.id", "entries.callId")
        .select(["entries.id", "entries.channelId", "entries.startedAt", "entries.endedAt"])
        .select(["callId", "encryptedTitle", "hostId", "outcome"])
        .where("userId", "=", userId)
        .orderBy("entries.endedAt", "desc")
        .orderBy("entries.id", "desc")
        .limit(limit + 1);
    if (channelId !== undefined) {
        query = query.where("entries.channelId", "=", channelId);
    }
    if (sortKey !== null) {
        query = query.where((builder) =>
            builder(
                builder.refTuple("entries.endedAt", "entries.id"),
                "<",
                builder.tuple(...sortKey),
            ),
        );
    }
    const decryptTitle = await createTitleDecryptor(context, orgId);
    const calls = (await query.execute()).map(({ encryptedTitle, ...row }) => ({
        ...row,
        endedAt: row.endedAt.toISOString(),
        startedAt: row.startedAt.toISOString(),
        title: decryptTitle(row.callId, encryptedTitle),
    }));
    return createPage(calls, limit, ({ endedAt, id }) => [endedAt, id]);
}
