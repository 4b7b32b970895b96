import type { Caller } from "../../../api/caller.ts";
import type { Page, PageQuery } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { CallRow } from "../repository.ts";
import type { Call, CallPreview } from "../schemas.ts";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { idSchema } from "../../../api/schemas.ts";
import { createTitleDecryptor } from "../encryption.ts";
import { MAX_PARTICIPANT_COUNT } from "../limits.ts";
import { authorizeLink } from "../links.ts";
import { assertJoinable, authorizeCallAccess, isCallVisibleTo } from "../policy.ts";

export async function getCall(
    context: ServerContext,
    caller: Caller,
    callId: string,
): Promise<Call> {
    const call = await authorizeCallAccess(context.database, caller, callId);
    return (await createCallPresenter(context, call.orgId, [call]))(call);
}

export async function listLiveCalls(
    context: ServerContext,
    { orgId, userId }: Caller,
    { cursor, limit }: PageQuery,
): Promise<Page<Call>> {
    const lastId = parseCursor(idSchema, cursor);
    const rows = await context.database
        .selectFrom("calls")
        .selectAll()
        .where("orgId", "=", orgId)
        .where("status", "=", "live")
        .where((builder) => isCallVisibleTo(builder, userId))
        .$if(lastId !== null, (query) => query.where("id", ">", lastId))
        .orderBy("id")
        .limit(limit + 1)
        .execute();
    const page = createPage(rows, limit, ({ id }) => id);
    return {
        ...page,
        items: page.items.map(await createCallPresenter(context, orgId, page.items)),
    };
}

/** What the holder of a link learns before joining. It omits the call's channel. */
export async function previewCallLink(context: ServerContext, token: string): Promise<CallPreview> {
    const call = await authorizeLink(context, token);
    assertJoinable(call, context.clock.now());
    const presentCall = await createCallPresenter(context, call.orgId, [call]);
    const { participantCount, title } = presentCall(call);
    const names = await context.database
        .selectFrom("users")
        .innerJoin("orgs", "orgs.id", "users.orgId")
        .select(["users.displayName as hostName", "orgs.name as orgName"])
        .where("users.id", "=", call.hostId)
        .executeTakeFirstOrThrow();
    return { ...names, callId: call.id, orgId: call.orgId, participantCount, title };
}

async function createCallPresenter(
    context: ServerContext,
    orgId: string,
    calls: CallRow[],
): Promise<(call: CallRow) => Call> {
    const decryptTitle = await createTitleDecryptor(context, orgId);
    const callIds = calls.map(({ id }) => id);
    const allParticipants = await context.database
        .selectFrom("callParticipants")
        .select(["callId", "userId"])
        .where((builder) => builder("callId", "=", builder.fn.any(builder.val(callIds))))
        .where("status", "=", "joined")
        .orderBy("joinedAt")
        .execute();
    return (call) => {
        const participants = allParticipants.filter(({ callId }) => callId === call.id);
        return {
            channelId: call.channelId,
            endedAt: call.endedAt?.toISOString() ?? null,
            eventId: call.eventId,
            hostId: call.hostId,
            id: call.id,
            maxParticipantCount: MAX_PARTICIPANT_COUNT,
            participantCount: participants.length,
            participantUserIds: participants.flatMap(({ userId }) => userId ?? []),
            ringingUserId: call.ringStatus === "ringing" ? call.calleeId : null,
            startedAt: call.startedAt?.toISOString() ?? null,
            status: call.status,
            title: decryptTitle(call.id, call.encryptedTitle),
        };
    };
}
