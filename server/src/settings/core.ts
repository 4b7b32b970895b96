import { z } from "zod";

import { createHttpUrlSchema, createUrlListSchema, portSchema } from "./schemas.ts";

const MASTER_KEY_HINT = "must be 32 bytes in base64; generate it with `openssl rand -base64 32`";
const PROXY_COUNT_HINT = "must be the number of reverse proxies in front of the server";
const ORIGIN_PATTERN = /^https?:\/\/[^#*/?@]+\/?$/i;

export const coreSettings = {
    DATABASE_URL: z
        .string("is required; use postgres://user:password@host:5432/database")
        .regex(
            /^postgres(ql)?:\/\//,
            "must have the form postgres://user:password@host:5432/database",
        ),
    HOST: z.string().default("0.0.0.0"),
    LOG_LEVEL: z
        .enum(
            ["debug", "info", "warn", "error", "silent"],
            "must be debug, info, warn, error or silent",
        )
        .default("info"),
    MASTER_KEY: z
        .base64(MASTER_KEY_HINT)
        .transform((value) => Buffer.from(value, "base64"))
        .refine((key) => key.length === 32, MASTER_KEY_HINT),
    METRICS_PORT: portSchema.optional(),
    MULTI_PROCESS: z.stringbool("must be true or false").default(false),
    OUTBOUND_ALLOWED_ORIGINS: createUrlListSchema(
        ORIGIN_PATTERN,
        "must be a comma-separated list of origins such as https://login.example.org",
    ).transform((urls) => urls.map((url) => new URL(url).origin)),
    PORT: portSchema.default(4000),
    PUBLIC_URL: createHttpUrlSchema(
        "must be the address that phones use, such as https://kontor.example.org",
    ).transform((url) => url.replace(/\/+$/, "")),
    PUSH_GATEWAY_SECRET: z.string().optional(),
    PUSH_GATEWAY_URL: createHttpUrlSchema(
        "must be an address such as https://push.example.org",
    ).optional(),
    TRUSTED_PROXY_COUNT: z.coerce
        .number(PROXY_COUNT_HINT)
        .int(PROXY_COUNT_HINT)
        .min(0, PROXY_COUNT_HINT)
        .default(0),
};
