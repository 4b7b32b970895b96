export {
    createDraft,
    exceedsAttachmentLimit,
    getResponseFields,
    hasOwnText,
    listOtherRecipients,
    type MailDraft,
    type ResponseMode,
} from "./drafts";
export { parseMailtoUrl } from "./mailto-url";
export type { MailChange, MailItem } from "./operations";
export { buildMailPage, parsePageMessage } from "./page";
export {
    formatAddress,
    getDisplayName,
    isValidRecipient,
    listRecipients,
    parseRecipients,
    type RecipientInput,
} from "./recipients";
export { deleteExpiredMail } from "./retention";
export { createMailService, type OpenedDraft } from "./service";
export { useNewMailId, useOpenedDraft } from "./use-draft";
export { useMailLanguage } from "./use-mail-language";
export {
    getUnreadCount,
    useEmptyMailFolder,
    useMailbox,
    useMailFolder,
    useMailSearch,
    useRefusedMailCount,
    useSetMailSignature,
    useUnreadMailCount,
} from "./use-mailbox";
export { useAnswerInvitation, useInlineImageUris, useMailMessage } from "./use-message";
