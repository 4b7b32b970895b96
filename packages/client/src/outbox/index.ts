export type { OutboxEntry, OutboxHandler } from "./operations";
export { createOutbox, type Outbox } from "./outbox";
export { countOutboxEntries, insertEntry, listOutboxEntries, setErrorCode } from "./repository";
export { outboxMigrations } from "./table";
