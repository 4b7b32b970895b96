import type { ServerContext } from "../context.ts";
import type { Org } from "../modules/orgs/index.ts";

import { findOrgByDomain } from "../modules/orgs/index.ts";
import { OperatorError } from "../operator-error.ts";

export async function getOrgByDomain({ database }: ServerContext, domain: string): Promise<Org> {
    const org = await findOrgByDomain(database, domain);
    if (org === undefined) {
        throw new OperatorError(
            `No organisation has domain ${domain}. Check the spelling, or run create-org.`,
        );
    }
    return org;
}
