import type { ServerContext } from "../../../context.ts";

import { createHmac } from "node:crypto";

import { z } from "zod";

import { HOUR_MS } from "../../../clock.ts";

const TURN_CREDENTIAL_LIFETIME_MS = HOUR_MS;

export const iceServerSchema = z
    .object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })
    .meta({ id: "IceServer" });

/** Follows coturn's `use-auth-secret` scheme, which prescribes HMAC-SHA-1. */
export function createIceServers(
    { clock, config }: ServerContext,
    participantId: string,
): z.output<typeof iceServerSchema>[] {
    if (config.TURN_SECRET === undefined || config.TURN_URLS.length === 0) {
        return [];
    }
    const expirySeconds = Math.floor((clock.now().getTime() + TURN_CREDENTIAL_LIFETIME_MS) / 1000);
    const username = `${expirySeconds}:${participantId}`;
    const credential = createHmac("sha1", config.TURN_SECRET).update(username).digest("base64");
    return [{ credential, urls: config.TURN_URLS, username }];
}
