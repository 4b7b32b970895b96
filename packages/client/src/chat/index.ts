export { decodeMentions, encodeMentions, listMentionedUserIds } from "./body/mentions";
export { type BlockNode, type InlineNode, parseMessageBody } from "./body/parse-message-body";
export { getPlainText } from "./body/plain-text";
export {
    canManageChannel,
    type ChannelFilter,
    type ChannelSummary,
} from "./channels/channel-summary";
export {
    useAddChannelMembers,
    useCreateChannel,
    useLeaveChannel,
    useMarkChannelRead,
    useMuteChannel,
    useOpenDirectMessage,
    useRefreshChannels,
    useRemoveChannelMember,
    useRenameChannel,
} from "./channels/use-channel-mutations";
export {
    useChannel,
    useChannelMemberIds,
    useChannels,
    useChannelSyncState,
    useTotalUnreadCount,
} from "./channels/use-channels";
export type { ConversationItem } from "./conversation/conversation-items";
export { type ConversationState, useConversation } from "./conversation/use-conversation";
export { useDraft, useSaveDraft } from "./drafts/use-draft";
export type { ChannelDevice } from "./e2e/channel-devices";
export { exportEncryptedMessages } from "./e2e/export";
export type { EncryptionNotice } from "./e2e/notices";
export { e2eMigrations } from "./e2e/tables";
export {
    MAX_E2E_CHANNEL_MEMBER_COUNT,
    useChannelDevices,
    useEncryptionProgress,
    useEncryptionStatus,
    useResetEncryption,
} from "./e2e/use-encryption";
export { getSummaryBody, MAX_ATTACHMENTS_PER_MESSAGE } from "./messages/attachments";
export type { ChatMessage } from "./messages/chat-message";
export { MAX_MESSAGE_LENGTH } from "./messages/message-actions";
export { loadUnreadPreview } from "./messages/unread-preview";
export { useMessageActions, usePinnedMessages } from "./messages/use-messages";
export { useIsPresent } from "./presence/use-is-present";
export { deleteExpiredMessages } from "./retention";
export {
    MIN_SEARCH_LENGTH,
    type SearchConsent,
    useMessageSearch,
    useSearchConsent,
} from "./search/use-search";
export { createChatService } from "./service";
export { chatRetentionMigrations } from "./storage/deleted-attachments";
export { chatMigrations } from "./storage/tables";
export { evictChannel } from "./sync/snapshots";
export type { Timeline } from "./timeline";
export { useReportTyping, useTypingUserIds } from "./typing/use-typing";
