import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { Org, OrgDiscovery } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { createAuditChain } from "../audit/index.ts";

const ORG_COLUMNS = ["domain", "e2eDefault", "id", "name", "ssoEnabled"] as const;

export async function createOrg(
    context: ServerContext,
    transaction: Transaction,
    values: Pick<Org, "domain" | "name">,
): Promise<Org> {
    const org = await transaction
        .insertInto("orgs")
        .values(values)
        .returning(ORG_COLUMNS)
        .executeTakeFirstOrThrow();
    await context.keyRing.createOrgKeys(transaction, org.id);
    await createAuditChain(context, transaction, org.id);
    return org;
}

export function getOrg(database: Database, orgId: string): Promise<Org> {
    return database
        .selectFrom("orgs")
        .select(ORG_COLUMNS)
        .where("id", "=", orgId)
        .executeTakeFirstOrThrow();
}

export function findOrgByDomain(database: Database, domain: string): Promise<Org | undefined> {
    return database
        .selectFrom("orgs")
        .select(ORG_COLUMNS)
        .where("domain", "=", domain)
        .executeTakeFirst();
}

export async function discoverOrg(database: Database, email: string): Promise<OrgDiscovery> {
    const org = await findOrgByDomain(database, getEmailDomain(email));
    if (org === undefined) {
        throw new ApiError("org_not_found", "No organisation found");
    }
    return { method: org.ssoEnabled ? "sso" : "password", orgId: org.id, orgName: org.name };
}

/** With SSO on, the provider alone decides who signs in, so that removing someone there holds. */
export async function assertPasswordsAllowed(database: Database, email: string): Promise<void> {
    const org = await findOrgByDomain(database, getEmailDomain(email));
    if (org?.ssoEnabled) {
        throw new ApiError("sso_required", `Org ${org.id} has ssoEnabled true`);
    }
}

/** Serialises changes to an org's members, credentials and devices. Call it first in `transaction`. */
export async function lockOrgAccounts(transaction: Transaction, orgId: string): Promise<void> {
    await transaction
        .selectFrom("orgs")
        .select("id")
        .where("id", "=", orgId)
        .forNoKeyUpdate()
        .execute();
}

export function getEmailDomain(email: string): string {
    return email.slice(email.lastIndexOf("@") + 1);
}
