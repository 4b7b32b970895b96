import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChannelEventType } from "../../../database/schema.generated.ts";
import type { ChannelChange } from "../events/change-channel.ts";
import type { ChangeResult } from "../events/schemas.ts";
import type { MessageRow } from "./repository.ts";
import type { MessageOperation } from "./schemas.ts";

import { claimOperation } from "../../operations/index.ts";
import { changeChannel } from "../events/change-channel.ts";
import { appendEvent } from "../events/repository.ts";
import { authorizeMessageAccess } from "./policy.ts";
import { updateMessage } from "./repository.ts";

interface MessageChange extends ChannelChange {
    message: MessageRow;
    /** Appends `event`, writes `values` to the message, and returns the message's new version. */
    saveChange: (
        event: { encryptedEmoji?: Buffer; mlsMessage?: Buffer; type: ChannelEventType },
        values?: Partial<MessageRow>,
    ) => Promise<number>;
}

/** `changeChannel` for an operation on one message. A replay does not run `applyChange`. */
export async function changeMessage(
    context: ServerContext,
    caller: Caller,
    { messageId, operationId }: MessageOperation,
    applyChange: (change: MessageChange) => Promise<void>,
): Promise<ChangeResult> {
    const { channelId } = await authorizeMessageAccess(context.database, caller, messageId);
    return changeChannel(context, caller, channelId, async (change) => {
        const { transaction } = change;
        if (!(await claimOperation(transaction, caller, operationId))) {
            return;
        }
        await applyChange({
            ...change,
            // The message can change between the first read and the channel's lock.
            message: await authorizeMessageAccess(transaction, caller, messageId),
            async saveChange(event, values) {
                const version = await appendEvent(transaction, caller, {
                    ...event,
                    channelId,
                    messageId,
                });
                await updateMessage(transaction, messageId, { ...values, version });
                return version;
            },
        });
    });
}
