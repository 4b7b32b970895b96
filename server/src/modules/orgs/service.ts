import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";

interface Org {
    domain: string;
    id: string;
    name: string;
}

export async function createOrg(
    context: ServerContext,
    transaction: Transaction,
    values: Omit<Org, "id">,
): Promise<Org> {
    const org = await transaction
        .insertInto("orgs")
        .values(values)
        .returning(["domain", "id", "name"])
        .executeTakeFirstOrThrow();
    await context.keyRing.createOrgKeys(transaction, org.id);
    return org;
}
