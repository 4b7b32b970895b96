export type { OutboxEntry, OutboxHandler } from "./operations";
export { createOutbox, type Outbox } from "./outbox";
export { countOutboxEntries, listOutboxEntries } from "./outbox-repository";
export { outboxMigrations } from "./outbox-table";
