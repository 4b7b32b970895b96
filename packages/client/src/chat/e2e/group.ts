import type { SubmitMlsCommitBody } from "../../api";
import type { Database } from "../../database";
import type { DeviceCredential, GroupState } from "../../mls";
import type { E2eContext } from "./e2e-context";

import {
    countOwnMessages,
    deserializeGroupState,
    MAX_MESSAGES_PER_EPOCH,
    serializeGroupState,
} from "../../mls";

const LEAF_KEY_LIFETIME_MS = 30 * 24 * 60 * 60_000;

/** This device's view of a channel's MLS group. Change it only under the channel's lock. */
export interface Group {
    channelId: string;
    /** Null while this device is not in the group. */
    state: GroupState | null;
    /** The devices of the last epoch that this device was in. */
    leaves: DeviceCredential[];
    /** This device refused a commit, a Welcome or the GroupInfo, and has not joined since. */
    isBroken: boolean;
    /** An own commit that has not appeared in the event log. */
    pendingCommit: { request: SubmitMlsCommitBody; nextState: GroupState } | null;
    /** Epoch milliseconds at which this device's leaf key was last replaced. */
    keyUpdatedAt: number;
    /** The last membership change that the group may not reflect yet. */
    changeSequenceNumber: number | null;
}

export async function loadGroup(
    { database, device }: E2eContext,
    channelId: string,
): Promise<Group> {
    const identity = await device.getIdentity();
    const row = await selectGroup(database, channelId).selectAll().executeTakeFirst();
    return {
        channelId,
        state: row?.state ? deserializeGroupState(identity, row.state) : null,
        leaves: parseLeaves(row),
        isBroken: row?.isBroken === 1,
        pendingCommit:
            row?.pendingRequest && row.pendingState
                ? {
                      request: JSON.parse(row.pendingRequest) as SubmitMlsCommitBody,
                      nextState: deserializeGroupState(identity, row.pendingState),
                  }
                : null,
        keyUpdatedAt: row?.keyUpdatedAt ?? 0,
        changeSequenceNumber: row?.changeSequenceNumber ?? null,
    };
}

export async function saveGroup(
    database: Database,
    { isBroken, leaves, pendingCommit, state, ...fields }: Group,
): Promise<void> {
    await database
        .replaceInto("mlsGroups")
        .values({
            ...fields,
            state: state && serializeGroupState(state),
            leaves: JSON.stringify(leaves),
            isBroken: Number(isBroken),
            pendingRequest: pendingCommit && JSON.stringify(pendingCommit.request),
            pendingState: pendingCommit && serializeGroupState(pendingCommit.nextState),
        })
        .execute();
}

/** `leaves` is empty while this device is not in the group. */
export async function getGroupSummary(
    database: Database,
    channelId: string,
): Promise<{ isBroken: boolean; leaves: DeviceCredential[] }> {
    const row = await selectGroup(database, channelId)
        .select(["isBroken", "leaves"])
        .select((builder) => builder("state", "is not", null).as("isJoined"))
        .executeTakeFirst();
    return { isBroken: row?.isBroken === 1, leaves: row?.isJoined ? parseLeaves(row) : [] };
}

export function isKeyUpdateDue(state: GroupState, keyUpdatedAt: number): boolean {
    return (
        countOwnMessages(state) >= MAX_MESSAGES_PER_EPOCH ||
        keyUpdatedAt < Date.now() - LEAF_KEY_LIFETIME_MS
    );
}

/** Lists the E2E channels in which this device may have to join or commit. */
export async function listOutdatedChannelIds(database: Database): Promise<string[]> {
    const currentIds = database
        .selectFrom("mlsGroups")
        .select("channelId")
        .where("state", "is not", null)
        .where("pendingRequest", "is", null)
        .where("changeSequenceNumber", "is", null)
        .where("keyUpdatedAt", ">=", Date.now() - LEAF_KEY_LIFETIME_MS);
    const rows = await database
        .selectFrom("channels")
        .select("id")
        .where("e2e", "=", 1)
        .where("isMember", "=", 1)
        .where("id", "not in", currentIds)
        .execute();
    return rows.map((row) => row.id);
}

function selectGroup(database: Database, channelId: string) {
    return database.selectFrom("mlsGroups").where("channelId", "=", channelId);
}

function parseLeaves(row: { leaves: string } | undefined): DeviceCredential[] {
    return row ? (JSON.parse(row.leaves) as DeviceCredential[]) : [];
}
