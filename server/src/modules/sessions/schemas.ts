import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";

export const sessionTokensSchema = z
    .object({
        accessToken: z.string(),
        refreshToken: z.string(),
        expiresInSeconds: z.int().describe("The lifetime of accessToken"),
        userId: idSchema,
        orgId: idSchema,
        deviceId: idSchema,
    })
    .meta({ id: "SessionTokens" });

export type SessionTokens = z.output<typeof sessionTokensSchema>;
