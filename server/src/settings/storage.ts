import { z } from "zod";

import { createHttpUrlSchema } from "./schemas.ts";

export const storageSettings = {
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: createHttpUrlSchema(
        "must be an address such as https://s3.example.org",
    ).optional(),
    S3_REGION: z.string().default("eu-central-1"),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    STORAGE_DIRECTORY: z.string().default("storage"),
};
