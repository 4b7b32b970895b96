import type { ChannelSync } from "../sync/channel-sync";
import type { UpdateGroup } from "./committing/update-group";
import type { E2eContext } from "./e2e-context";
import type { EncryptedSender } from "./sending/encrypted-sender";

import { runInBackground } from "../../platform";
import { isEncryptedChannel } from "../storage/channels";
import { createGroupUpdater } from "./committing/update-group";
import { listOutdatedChannelIds } from "./group";
import { createEncryptedSender } from "./sending/encrypted-sender";

export interface E2eService extends EncryptedSender, Pick<E2eContext, "progress"> {
    updateGroup: UpdateGroup;
    /** Runs `updateGroup` in the background, if the channel is encrypted. */
    scheduleGroupUpdate: (channelId: string) => void;
    /** Refills the key packages and updates every outdated group. Call it after a catch-up. */
    maintainGroups: () => Promise<void>;
}

export function createE2eService(context: E2eContext, sync: ChannelSync): E2eService {
    const { database, device, platform, progress } = context;
    const updateGroup = createGroupUpdater(context, sync);

    async function updateGroupIfEncrypted(channelId: string): Promise<void> {
        if (await isEncryptedChannel(database, channelId)) await updateGroup(channelId);
    }

    return {
        ...createEncryptedSender(context, sync, updateGroup),
        progress,
        updateGroup,
        scheduleGroupUpdate: (channelId) =>
            runInBackground(platform, "Updating an MLS group", updateGroupIfEncrypted(channelId)),
        async maintainGroups() {
            await device.publishKeyPackages();
            await device.deleteExpiredKeyPackages();
            for (const channelId of await listOutdatedChannelIds(database)) {
                await updateGroup(channelId).catch((error: unknown) =>
                    platform.logger.warn(
                        `Updating the group of channelId ${channelId} failed`,
                        error,
                    ),
                );
            }
        },
    };
}
