import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { DAY_MS } from "../../src/clock.ts";
import { connectOrgKey, verifyOrgKey } from "../../src/modules/keys/administration.ts";
import { describeFakeKey } from "../services/key-service.ts";
import { backdateContext } from "./seeded-org.ts";

/** Connects the key that the preview's panel revokes and restores. */
export async function seedOrgKey(context: ServerContext, org: SeededOrg): Promise<void> {
    const pastContext = backdateContext(context, 6 * DAY_MS);
    await connectOrgKey(pastContext, org.getCaller("tomas"), describeFakeKey("klinikum-nord"));
    await verifyOrgKey(context, org.id);
}
