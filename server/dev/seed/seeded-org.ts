import type { Caller } from "../../src/api/caller.ts";
import type { ServerContext } from "../../src/context.ts";
import type { OrgFixture } from "../fixtures/accounts.ts";

import { addMilliseconds } from "../../src/clock.ts";

export interface SeededOrg extends OrgFixture {
    /** `firstName` is in lower case, as in the member's address: `anna`. */
    getCaller: (firstName: string) => Caller;
}

/** Returns a context in which service functions write records that are `ageMs` old. */
export function backdateContext(context: ServerContext, ageMs: number): ServerContext {
    return { ...context, clock: { now: () => addMilliseconds(context.clock.now(), -ageMs) } };
}
