import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChangeResult } from "../events/schemas.ts";
import type { ReactionToggle } from "./schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { assertEncryptionMatches } from "../e2e/content.ts";
import { ENCRYPTED_EMOJI_LENGTH, MAX_REACTIONS_PER_MEMBER_AND_MESSAGE } from "../limits.ts";
import { changeMessage } from "../messages/change-message.ts";
import { assertNotDeleted } from "../messages/policy.ts";
import { decryptEmoji, encryptEmoji } from "./emoji-cipher.ts";
import { deleteReaction, insertReaction, listReactionRows } from "./repository.ts";

export function setReaction(
    context: ServerContext,
    caller: Caller,
    toggle: ReactionToggle,
): Promise<ChangeResult> {
    const { emoji, isActive, messageId } = toggle;
    const { orgId, userId } = caller;
    return changeMessage(context, caller, toggle, async (change) => {
        const { channel, cipher, message, saveChange, transaction } = change;
        assertEncryptionMatches(channel, emoji.length === ENCRYPTED_EMOJI_LENGTH);
        const ownReactions = await listReactionRows(transaction, {
            messageIds: [messageId],
            userId,
        });
        const reaction = ownReactions.find((row) => decryptEmoji(cipher, row) === emoji);

        if (reaction && !isActive) {
            await saveChange({ type: "reaction.removed", encryptedEmoji: reaction.encryptedEmoji });
            await deleteReaction(transaction, reaction);
        }
        if (!reaction && isActive) {
            assertNotDeleted(message);
            if (ownReactions.length >= MAX_REACTIONS_PER_MEMBER_AND_MESSAGE) {
                throw new ApiError(
                    "too_many_reactions",
                    `messageId ${messageId} has ${ownReactions.length} reactions by the caller`,
                );
            }
            const encryptedEmoji = encryptEmoji(cipher, { emoji, messageId, userId });
            const sequenceNumber = await saveChange({ type: "reaction.added", encryptedEmoji });
            await insertReaction(transaction, {
                encryptedEmoji,
                messageId,
                orgId,
                sequenceNumber,
                userId,
            });
        }
    });
}
