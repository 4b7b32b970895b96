export const MAX_MESSAGE_LENGTH = 16_000;
export const MAX_CHANNEL_NAME_LENGTH = 80;
export const MAX_CHANNEL_MEMBER_COUNT = 5000;
export const MAX_E2E_CHANNEL_MEMBER_COUNT = 100;
/** In base64 characters. It fits a message of `MAX_MESSAGE_LENGTH` and its attachments' keys. */
export const MAX_CIPHERTEXT_LENGTH = 160_000;
export const MAX_MENTIONS_PER_MESSAGE = 500;
export const MAX_EMOJI_LENGTH = 16;
/** Base64 of an emoji that is padded to 64 bytes, and its AES-GCM-SIV tag. */
export const ENCRYPTED_EMOJI_LENGTH = 108;
export const MAX_REACTIONS_PER_MEMBER_AND_MESSAGE = 20;
export const MAX_PINS_PER_CHANNEL = 100;
/** Only this many of a channel's newest messages can count as unread. */
export const MAX_UNREAD_COUNT = 100;
export const MAX_ATTACHMENTS_PER_MESSAGE = 10;
/** Clients download a thumbnail without being asked. */
export const MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024;
