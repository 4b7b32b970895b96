export { createMailDependencies, type MailDependencies } from "./dependencies.ts";
export { parseMessage, tryParseMessage } from "./inbound/parse-message.ts";
export { receiveMessage } from "./inbound/receive.ts";
export { SmtpError } from "./inbound/smtp-error.ts";
export { setSignature, updateMail } from "./mailbox/changes.ts";
export { createMailModule } from "./module.ts";
export { saveDraft, sendMail } from "./outbound/submit.ts";
export { draftSchema } from "./schemas.ts";
