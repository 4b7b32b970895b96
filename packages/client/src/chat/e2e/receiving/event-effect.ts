import type { ChannelEvent } from "../../../api";
import type { Database } from "../../../database";
import type { Group } from "../group";

/** The result of an event's cryptography, which runs outside the transaction that stores it. */
export interface EventEffect {
    group: Group;
    /** Writes what belongs to MLS, and resolves the plain event to apply, if any. */
    store: (transaction: Database) => Promise<ChannelEvent | null> | ChannelEvent | null;
}
