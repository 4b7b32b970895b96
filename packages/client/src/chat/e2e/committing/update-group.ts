import type { SubmitMlsCommitBody } from "../../../api";
import type { ChannelSync } from "../../sync/channel-sync";
import type { E2eContext } from "../e2e-context";
import type { CommitPlanInput } from "./plan-commit";

import { ApiError, getErrorCode, isTransientError } from "../../../api";
import { createKeyedMutex } from "../../keyed-mutex";
import { findMemberChannel } from "../../storage/channels";
import { fetchServerGroup } from "../channel-devices";
import { loadGroup, saveGroup } from "../group";
import { planCommit } from "./plan-commit";

const MAX_CONFLICT_COUNT = 10;

/**
 * Commits until this device is in the channel's group, the group holds exactly the members'
 * devices, and the leaf key is fresh. With `isReset`, it first replaces the group with a new one.
 */
export type UpdateGroup = (channelId: string, options?: { isReset: boolean }) => Promise<void>;

export function createGroupUpdater(context: E2eContext, sync: ChannelSync): UpdateGroup {
    const { api, database, device, progress } = context;
    const runExclusive = createKeyedMutex();

    /** A commit whose outcome is unknown is sent again, because the server may still accept it. */
    async function prepareCommit(
        channelId: string,
        input: CommitPlanInput,
    ): Promise<SubmitMlsCommitBody | null> {
        if (!(await findMemberChannel(database, channelId))) {
            throw new ApiError("not_found", `channelId ${channelId} is not stored`);
        }
        const group = await loadGroup(context, channelId);
        if (group.pendingCommit) return group.pendingCommit.request;

        const { lastSequenceNumber, version } = input.serverGroup;
        const commit = await planCommit(context, group, input);
        if (commit) {
            const { nextState, ...messages } = commit;
            const request = { ...messages, baseVersion: version };
            await saveGroup(database, { ...group, pendingCommit: { request, nextState } });
            return request;
        }
        if (group.changeSequenceNumber && group.changeSequenceNumber <= lastSequenceNumber) {
            await saveGroup(database, { ...group, changeSequenceNumber: null });
        }
        return null;
    }

    /** The event log decides: the commit is adopted when its event is applied. */
    async function submitCommit(channelId: string, request: SubmitMlsCommitBody): Promise<void> {
        try {
            await api.submitMlsCommit(channelId, request);
        } catch (error) {
            if (isConflict(error) || !isTransientError(error)) await discardCommit(channelId);
            throw error;
        }
    }

    /** Synchronises first, because a repeated commit conflicts with its own accepted copy. */
    async function discardCommit(channelId: string): Promise<void> {
        await sync.syncChannel(channelId);
        await sync.runExclusive(channelId, async () => {
            const group = await loadGroup(context, channelId);
            if (group.pendingCommit) await saveGroup(database, { ...group, pendingCommit: null });
        });
    }

    async function commitUntilCurrent(
        channelId: string,
        options: Omit<CommitPlanInput, "serverGroup">,
    ): Promise<void> {
        await device.publishKeyPackages();
        let initialGroupId: string | undefined;
        let conflictCount = 0;
        for (;;) {
            const serverGroup = await fetchServerGroup(context, channelId);
            await sync.syncChannel(channelId, serverGroup.lastSequenceNumber);
            initialGroupId ??= serverGroup.version?.mlsGroupId;
            const isReset = options.isReset && serverGroup.version?.mlsGroupId === initialGroupId;
            try {
                const request = await sync.runExclusive(channelId, () =>
                    prepareCommit(channelId, { ...options, isReset, serverGroup }),
                );
                if (!request) return;
                await submitCommit(channelId, request);
            } catch (error) {
                conflictCount += 1;
                if (!isConflict(error) || conflictCount === MAX_CONFLICT_COUNT) throw error;
            }
        }
    }

    return (channelId, { isReset } = { isReset: false }) =>
        runExclusive(channelId, () =>
            progress.trackTask({ channelId, kind: "preparing" }, (reportProgress) =>
                commitUntilCurrent(channelId, { isReset, reportProgress }),
            ),
        );
}

/** A commit is also invalid if a device that it adds lost access meanwhile. */
function isConflict(error: unknown): boolean {
    return ["invalid_commit", "stale_epoch"].includes(getErrorCode(error));
}
