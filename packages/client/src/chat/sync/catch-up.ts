import type { StoreApi } from "zustand/vanilla";

import type { ChannelState } from "../../api";
import type { SessionContext } from "../../session";
import type { ChannelRow } from "../storage/tables";
import type { ChannelSync } from "./channel-sync";

import { Mutex, Semaphore } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { listChannelsQueryLimitMax } from "../../schemas";
import { findMemberChannel, listChannelRows, updateChannel } from "../storage/channels";
import { advanceReadState } from "../storage/read-state";
import { discardOrphanedOperations, storeNewChannels } from "./snapshots";

const MAX_CONCURRENT_CHANNEL_COUNT = 4;

export interface CatchUpState {
    /** The outcome of the last catch-up. */
    status: "failed" | "pending" | "synced";
}

export interface CatchUp {
    store: StoreApi<CatchUpState>;
    /** Asks which channels advanced, and brings each of them up to date. */
    run: () => Promise<void>;
}

export function createCatchUp(context: SessionContext, sync: ChannelSync): CatchUp {
    const { api, database } = context;
    const store = createStore<CatchUpState>(() => ({ status: "pending" }));
    const mutex = new Mutex();
    const semaphore = new Semaphore(MAX_CONCURRENT_CHANNEL_COUNT);

    async function reconcileChannels(): Promise<void> {
        const { channels: states } = (await api.getChannelStates()).data;
        let rows = await listChannelRows(database);
        if (rows.length === 0 && states.length > 0) {
            await loadAllChannels(context);
            rows = await listChannelRows(database);
        }

        const rowsById = new Map(rows.map((row) => [row.id, row]));
        await storeEventKeys(
            context,
            states.filter(({ id }) => rowsById.get(id)?.lastEventKey === null),
        );
        await Promise.all(
            states.map((state) =>
                semaphore.runExclusive(() => reconcileChannel(state, rowsById.get(state.id))),
            ),
        );

        const listedIds = new Set(states.map((state) => state.id));
        for (const { id } of rows.filter((row) => !listedIds.has(row.id))) {
            // The member can have joined after the list was made, so only a 404 evicts the channel.
            await sync.syncChannel(id);
        }
        await discardOrphanedOperations(context);
    }

    async function reconcileChannel(state: ChannelState, row?: ChannelRow): Promise<void> {
        await sync.reconcileChannel(state, row);
        if (!row?.isMember || hasSameMemberState(state, row)) return;
        // A rewind lowers the read position, so `row` can be outdated.
        const currentRow = await findMemberChannel(database, state.id);
        if (currentRow) await reconcileMemberState(context, state, currentRow);
    }

    return {
        store,
        async run() {
            try {
                await mutex.runExclusive(reconcileChannels);
                store.setState({ status: "synced" });
            } catch (error) {
                store.setState({ status: "failed" });
                throw error;
            }
        },
    };
}

async function loadAllChannels(context: SessionContext, cursor?: string): Promise<void> {
    const { data: page } = await context.api.listChannels({
        cursor,
        limit: listChannelsQueryLimitMax,
    });
    await storeNewChannels(context, page.items);
    if (page.nextCursor !== null) await loadAllChannels(context, page.nextCursor);
}

/** A snapshot gives a cursor without its event's key. A cursor that has moved since is skipped. */
async function storeEventKeys({ database }: SessionContext, states: ChannelState[]): Promise<void> {
    if (states.length === 0) return;
    await database.transaction().execute(async (transaction) => {
        for (const { id, lastEventKey, lastSequenceNumber } of states) {
            await transaction
                .updateTable("channels")
                .set({ lastEventKey })
                .where((where) => where.and({ id, lastSequenceNumber }))
                .where("lastEventKey", "is", null)
                .execute();
        }
    });
}

function hasSameMemberState(state: ChannelState, row: ChannelRow): boolean {
    return (
        row.isMuted === Number(state.isMuted) &&
        row.lastReadSequenceNumber === state.lastReadSequenceNumber
    );
}

async function reconcileMemberState(
    { api, database }: SessionContext,
    state: ChannelState,
    { id, isMuted, lastReadSequenceNumber }: ChannelRow,
): Promise<void> {
    if (isMuted !== Number(state.isMuted)) {
        await updateChannel(database, id, { isMuted: Number(state.isMuted) });
    }
    if (lastReadSequenceNumber < state.lastReadSequenceNumber) {
        await advanceReadState(database, id, state.lastReadSequenceNumber);
    }
    if (lastReadSequenceNumber > state.lastReadSequenceNumber) {
        await api.markChannelRead(id, { lastReadSequenceNumber });
    }
}
