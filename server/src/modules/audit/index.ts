export type { AuditAction } from "./actions.ts";
export { appendAuditEntry, type AuditActor, createAuditChain, getOperatorActor } from "./append.ts";
export { createAuditModule } from "./module.ts";
export { verifyAuditLog } from "./verification.ts";
