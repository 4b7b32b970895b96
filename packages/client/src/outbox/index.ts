export type { OutboxEntry, OutboxHandler } from "./operations";
export { createOutbox, type Outbox } from "./outbox";
export { countOutboxEntries, listOutboxEntries } from "./repository";
export { outboxMigrations } from "./table";
