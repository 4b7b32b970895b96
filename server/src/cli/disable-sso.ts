import type { ServerContext } from "../context.ts";

import { z } from "zod";

import { getOperatorActor } from "../modules/audit/index.ts";
import { updateSso } from "../modules/sso/index.ts";
import { defineCommand, runWithContext } from "./command.ts";
import { getOrgByDomain } from "./get-org.ts";

export const disableSsoCommand = defineCommand({
    name: "disable-sso",
    summary: "Return an organisation to passwords, when its identity provider admits no admin.",
    options: z.object({ domain: z.string().trim().toLowerCase() }),
    run: (config, { domain }) => runWithContext(config, (context) => disableSso(context, domain)),
});

async function disableSso(context: ServerContext, domain: string): Promise<string> {
    const org = await getOrgByDomain(context, domain);
    if (org.ssoEnabled) {
        await updateSso(context, getOperatorActor(org.id), { ssoEnabled: false });
    }
    return `${domain} signs in with passwords. For an admin who has none, run restore-admin.`;
}
