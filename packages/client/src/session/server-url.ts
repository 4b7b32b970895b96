import { z } from "zod";

const serverUrlSchema = z.url({ protocol: /^https?$/, hostname: /^\S+$/ });

/** Returns the origin of a typed or pasted address, or `null` if `input` is not an address. */
export function normalizeServerUrl(input: string): string | null {
    const address = input.trim().toLowerCase();
    const url = serverUrlSchema.safeParse(address.includes("://") ? address : `https://${address}`);
    return url.success ? new URL(url.data).origin : null;
}
