import { z } from "zod";

import { callSettings, listMissingCallSecrets } from "./media/settings.ts";
import { OperatorError } from "./operator-error.ts";

const MASTER_KEY_HINT = "must be 32 bytes in base64; generate it with `openssl rand -base64 32`";
const ORIGINS_HINT = "must be a comma-separated list of origins such as https://login.example.org";
const PORT_HINT = "must be an integer from 0 to 65535";

const portSchema = z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65_535, PORT_HINT);

const configSchema = z.object({
    ...callSettings,
    DATABASE_URL: z
        .string("is required; use postgres://user:password@host:5432/database")
        .regex(
            /^postgres(ql)?:\/\//,
            "must have the form postgres://user:password@host:5432/database",
        ),
    DKIM_KEY_DIRECTORY: z.string().optional(),
    DKIM_SELECTOR: z.string().default("kontor"),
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
    OUTBOUND_ALLOWED_ORIGINS: z
        .string()
        .default("")
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .refine((entries) => entries.every(isOrigin), ORIGINS_HINT)
        .transform((entries) => entries.map((entry) => new URL(entry).origin)),
    PORT: portSchema.default(4000),
    PUBLIC_URL: z
        .url({
            protocol: /^https?$/,
            error: "must be the address that phones use, such as https://kontor.example.org",
        })
        .transform((url) => url.replace(/\/+$/, "")),
    PUSH_GATEWAY_SECRET: z.string().optional(),
    PUSH_GATEWAY_URL: z
        .url({ protocol: /^https?$/, error: "must be an address such as https://push.example.org" })
        .optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z
        .url({ protocol: /^https?$/, error: "must be an address such as https://s3.example.org" })
        .optional(),
    S3_REGION: z.string().default("eu-central-1"),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    SMTP_HOST: z.string().optional(),
    SMTP_HOSTNAME: z.string().optional(),
    SMTP_PORT: portSchema.optional(),
    SMTP_TLS_CERT_FILE: z.string().optional(),
    SMTP_TLS_KEY_FILE: z.string().optional(),
    SMTP_URL: z
        .url({
            protocol: /^smtps?$/,
            error: "must have the form smtps://user:password@relay.example.org",
        })
        .optional(),
    STORAGE_DIRECTORY: z.string().default("storage"),
    TRUSTED_PROXY_COUNT: z.coerce
        .number("must be the number of reverse proxies in front of the server")
        .int()
        .min(0)
        .default(0),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset, because Compose files pass unset variables that way. */
export function parseConfig(environment: Environment): Config {
    const variables = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value !== "");
    const result = configSchema.safeParse(Object.fromEntries(variables));
    if (!result.success) {
        const lines = result.error.issues.map(
            (issue) => `${issue.path.join(".")} ${issue.message}.`,
        );
        throw new OperatorError(lines.join("\n"));
    }
    const missingSecrets = listMissingCallSecrets(result.data);
    if (missingSecrets.length > 0) {
        throw new OperatorError(missingSecrets.join("\n"));
    }
    return result.data;
}

function isOrigin(text: string): boolean {
    return /^https?:\/\/[^#*/?@]+\/?$/i.test(text) && URL.canParse(text);
}
