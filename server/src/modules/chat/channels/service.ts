import type { Caller } from "../../../api/caller.ts";
import type { Page, PageQuery } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChannelFilter, ChannelRow } from "./repository.ts";
import type { Channel, NewChannel } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { idSchema } from "../../../api/schemas.ts";
import { getOrg } from "../../orgs/index.ts";
import { changeChannel } from "../events/change-channel.ts";
import { appendEvent } from "../events/repository.ts";
import { admitMembers } from "../members/service.ts";
import { subscribeMembers } from "../members/subscriptions.ts";
import { authorizeChannelManagement, createChannelNotFoundError } from "./policy.ts";
import { encryptChannelName, presentChannels } from "./presenter.ts";
import {
    findDirectMessageId,
    insertChannel,
    listChannelSnapshots,
    updateChannelName,
} from "./repository.ts";

export async function listChannels(
    context: ServerContext,
    caller: Caller,
    { cursor, limit }: PageQuery,
): Promise<Page<Channel>> {
    const filter = { afterId: parseCursor(idSchema, cursor), limit: limit + 1 };
    return createPage(await loadChannels(context, caller, filter), limit, (channel) => channel.id);
}

export async function getChannel(
    context: ServerContext,
    caller: Caller,
    channelId: string,
): Promise<Channel> {
    const [channel] = await loadChannels(context, caller, { id: channelId, limit: 1 });
    if (channel === undefined) {
        throw createChannelNotFoundError(channelId);
    }
    return channel;
}

export async function createChannel(
    context: ServerContext,
    caller: Caller,
    { e2e, id = randomUUID(), memberIds, name }: NewChannel,
): Promise<Channel> {
    const cipher = await context.keyRing.getRecordCipher(caller.orgId);
    const encryptedName = encryptChannelName(cipher, id, name);
    e2e ??= (await getOrg(context.database, caller.orgId)).e2eDefault;
    const values = { dmKey: null, e2e, encryptedName, id, kind: "channel" } as const;
    await createChannelIfAbsent(context, caller, values, memberIds);
    return getChannel(context, caller, id);
}

/**
 * Returns the DM of `caller` and `peerId`, and creates it on first use. A plain DM does not satisfy
 * `e2e`, so an encrypted one is then created beside it.
 */
export async function openDirectMessage(
    context: ServerContext,
    caller: Caller,
    peerId: string,
    e2e?: boolean,
): Promise<Channel> {
    const { database } = context;
    e2e ??= (await getOrg(database, caller.orgId)).e2eDefault;
    const dmKey = [caller.userId, peerId].sort().join(":");
    const values = { dmKey, e2e, encryptedName: null, id: randomUUID(), kind: "dm" } as const;
    if ((await findDirectMessageId(database, values)) === undefined) {
        await createChannelIfAbsent(context, caller, values, [peerId]);
    }
    // A concurrent request can have created the DM under another id.
    return getChannel(context, caller, (await findDirectMessageId(database, values)) ?? values.id);
}

export async function renameChannel(
    context: ServerContext,
    caller: Caller,
    channelId: string,
    name: string,
): Promise<void> {
    await changeChannel(context, caller, channelId, async ({ channel, cipher, transaction }) => {
        authorizeChannelManagement(caller, channel);
        const encryptedName = encryptChannelName(cipher, channelId, name);
        await updateChannelName(transaction, channelId, encryptedName);
        await appendEvent(transaction, caller, { channelId, type: "channel.renamed" });
    });
}

async function loadChannels(
    { database, keyRing }: ServerContext,
    caller: Caller,
    filter: ChannelFilter,
): Promise<Channel[]> {
    const rows = await listChannelSnapshots(database, caller, filter);
    return presentChannels(database, await keyRing.getRecordCipher(caller.orgId), rows);
}

async function createChannelIfAbsent(
    context: ServerContext,
    caller: Caller,
    values: Pick<ChannelRow, "dmKey" | "e2e" | "encryptedName" | "id" | "kind">,
    memberIds: string[],
): Promise<void> {
    const { orgId, userId } = caller;
    const channel = { ...values, createdAt: context.clock.now(), creatorId: userId, orgId };
    const admittedIds = await context.database.transaction().execute(async (transaction) => {
        const isNew = await insertChannel(transaction, channel);
        return isNew ? admitMembers(transaction, caller, channel, [userId, ...memberIds]) : [];
    });
    subscribeMembers(context, channel.id, admittedIds);
}
