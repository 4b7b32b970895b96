import type { ServerContext } from "../../context.ts";

import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { verifyKey } from "./availability.ts";
import { rewrapJob } from "./jobs.ts";
import { deleteUnusedKeys, listAllKeysInUse } from "./repository.ts";
import { renewTransitToken } from "./transit.ts";

/** A request that began before a key was replaced can still use it for this long. */
export const KEY_RETIREMENT_DELAY_MS = MINUTE_MS;

/** Verifies every Transit key, resumes unfinished rewraps, and deletes keys that wrap nothing. */
export async function maintainKeys(context: ServerContext): Promise<void> {
    const { clock, database, jobs } = context;
    const keys = await listAllKeysInUse(context);
    const transitKeys = keys.filter((key) => key.source.kind === "transit");
    // The checks run concurrently, so that one org's timeout delays no other org.
    await Promise.all(transitKeys.map((key) => verifyKey(context, key)));

    const visitedOrgIds = new Set<string>();
    for (const { orgId } of keys) {
        if (visitedOrgIds.has(orgId)) {
            await jobs.enqueue(database, rewrapJob, { orgId });
        }
        visitedOrgIds.add(orgId);
    }
    await deleteUnusedKeys(database, addMilliseconds(clock.now(), -KEY_RETIREMENT_DELAY_MS));
}

/** Keeps periodic tokens from expiring. The service refuses this for a token without a lifetime. */
export async function renewAllTokens(context: ServerContext): Promise<void> {
    for (const { orgId, source } of await listAllKeysInUse(context)) {
        if (source.kind === "transit") {
            await renewTransitToken(context, source).catch((error: unknown) => {
                context.logger.info({ err: error, orgId }, "A Transit token was not renewed");
            });
        }
    }
}
