import type { OutboxHandler } from "../src/outbox";
import type { NewOutboxEntry } from "../src/outbox/operations";

declare module "../src/outbox/operations" {
    interface OutboxOperations {
        test: { text: string };
    }
}

export type TestHandler = Required<OutboxHandler<"test">>;

export function createEntry(
    id: string,
    overrides: Partial<NewOutboxEntry<"test">> = {},
): NewOutboxEntry<"test"> {
    return { id, kind: "test", queueKey: "queue", payload: { text: id }, ...overrides };
}
