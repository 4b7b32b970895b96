import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";

export const orgSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        domain: z.string(),
        ssoEnabled: z.boolean(),
        e2eDefault: z.boolean(),
    })
    .meta({ id: "Org" });

export const discoverySchema = z
    .object({ orgId: idSchema, orgName: z.string(), method: z.enum(["password", "sso"]) })
    .meta({ id: "OrgDiscovery" });

export type Org = z.output<typeof orgSchema>;
export type OrgDiscovery = z.output<typeof discoverySchema>;
