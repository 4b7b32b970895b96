import { z } from "zod";

const PORT_HINT = "must be an integer from 0 to 65535";

export const portSchema = z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65_535, PORT_HINT);

export function createHttpUrlSchema(hint: string): z.ZodURL {
    return z.url({ protocol: /^https?$/, error: hint });
}

/** URLs that are separated by commas or spaces. Each must match `pattern`. */
export function createUrlListSchema(pattern: RegExp, hint: string): z.ZodType<string[]> {
    return z
        .string()
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .refine((urls) => urls.every((url) => pattern.test(url) && URL.canParse(url)), hint)
        .default([]);
}
