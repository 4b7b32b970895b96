import { z } from "zod";

import { portSchema } from "./schemas.ts";

export const mailSettings = {
    DKIM_KEY_DIRECTORY: z.string().optional(),
    DKIM_SELECTOR: z.string().default("kontor"),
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
};
