export type { AuditAction } from "./actions.ts";
export { appendAuditEntry, type AuditActor, createAuditChain, getOperatorActor } from "./append.ts";
export { createDownloadRecorder, DOWNLOAD_WINDOW_MS } from "./downloads.ts";
export {
    appendFailedSignIn,
    recordThrottledSignIn,
    recordUnidentifiedSignIn,
} from "./failed-sign-ins.ts";
export { createAuditModule } from "./module.ts";
export { verifyAuditLog } from "./verification.ts";
