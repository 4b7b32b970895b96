import type { Caller } from "../../../api/caller.ts";
import type { Page } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChannelEvent, EventQuery } from "./schemas.ts";

import { z } from "zod";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { authorizeChannelAccess } from "../channels/policy.ts";
import { addEditCiphertexts } from "../e2e/edit-delivery.ts";
import { presentEvents } from "./presenter.ts";
import { listEventRows } from "./repository.ts";

export async function listChannelEvents(
    { database, keyRing }: ServerContext,
    caller: Caller,
    channelId: string,
    { after, cursor, limit }: EventQuery,
): Promise<Page<ChannelEvent>> {
    const { e2e } = await authorizeChannelAccess(database, caller, channelId);
    const rows = await listEventRows(database, channelId, {
        after: parseCursor(z.int32(), cursor) ?? after,
        limit: limit + 1,
    });
    const events = await presentEvents(database, await keyRing.getRecordCipher(caller.orgId), rows);
    const leafKey = { channelId, deviceId: caller.deviceId };
    const items = e2e ? await addEditCiphertexts(database, leafKey, rows, events) : events;
    return createPage(items, limit, (event) => event.sequenceNumber);
}
