import type { RecordCipher } from "../../keys/index.ts";

import { MAX_EMOJI_LENGTH } from "../limits.ts";

/** Without padding, the length of a ciphertext would tell common emoji apart. */
const PADDED_EMOJI_BYTES = 4 * MAX_EMOJI_LENGTH;

interface ReactionKey {
    messageId: string;
    userId: string;
}

export function encryptEmoji(
    cipher: RecordCipher,
    reaction: ReactionKey & { emoji: string },
): Buffer {
    const padding = " ".repeat(Math.max(PADDED_EMOJI_BYTES - Buffer.byteLength(reaction.emoji), 0));
    return cipher.encryptText(getRecordId(reaction), reaction.emoji + padding);
}

export function decryptEmoji(
    cipher: RecordCipher,
    reaction: ReactionKey & { encryptedEmoji: Buffer },
): string | null {
    return cipher.tryDecryptText(getRecordId(reaction), reaction.encryptedEmoji)?.trimEnd() ?? null;
}

function getRecordId({ messageId, userId }: ReactionKey): string {
    return `${messageId}:${userId}:emoji`;
}
