import { z } from "zod";

import { createHttpUrlSchema, createUrlListSchema } from "./schemas.ts";

export const callSettings = {
    APP_DOWNLOAD_URL: createHttpUrlSchema(
        "must be the address from which guests get the app",
    ).optional(),
    JANUS_API_SECRET: z.string().optional(),
    JANUS_URLS: createUrlListSchema(/^wss?:/, "must list addresses such as ws://127.0.0.1:8188"),
    TURN_SECRET: z.string().optional(),
    TURN_URLS: createUrlListSchema(/^turns?:/, "must list addresses such as turn:example.org:3478"),
};

/** Returns one message for each address list that is set without its secret. */
export function listMissingCallSecrets(
    settings: z.output<z.ZodObject<typeof callSettings>>,
): string[] {
    const pairs = [
        ["JANUS_URLS", "JANUS_API_SECRET"],
        ["TURN_URLS", "TURN_SECRET"],
    ] as const;
    return pairs
        .filter(([urls, secret]) => settings[urls].length > 0 && settings[secret] === undefined)
        .map(([urls, secret]) => `${secret} is required when ${urls} is set.`);
}
