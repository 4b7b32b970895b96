// Each `transaction` here must hold `lockOrgAccounts`.
import type { Transaction } from "../../database/database.ts";
import type { ProviderIdentity } from "./openid.ts";

import { ApiError } from "../../api/api-error.ts";
import { findMemberByEmail, getDefaultDisplayName } from "../members/index.ts";
import { getEmailDomain, getOrg } from "../orgs/index.ts";

type Resolution =
    | { hasJoined: boolean; refusal?: undefined; userId: string }
    | { refusal: ApiError; userId?: string };

/** Finds the member behind `identity`: by issuer and subject, or the first time by address. */
export async function resolveMember(
    transaction: Transaction,
    org: { createsMembers: boolean; id: string },
    identity: ProviderIdentity,
): Promise<Resolution> {
    const linkedMember = await findLinkedMember(transaction, org.id, identity);
    if (linkedMember) {
        const userId = linkedMember.id;
        return linkedMember.status === "active"
            ? { hasJoined: false, userId }
            : refuseDeactivated(userId);
    }

    const { email } = identity;
    if (email === undefined) {
        return { refusal: createMissingEmailError() };
    }
    const { domain } = await getOrg(transaction, org.id);
    const member = await findMemberByEmail(transaction, email);
    if (getEmailDomain(email) !== domain || !(member ?? org.createsMembers)) {
        return { refusal: new ApiError("sso_not_invited", `email has no member in org ${org.id}`) };
    }
    if (member?.status === "deactivated") {
        return refuseDeactivated(member.id);
    }
    if (member && (await isLinked(transaction, member.id))) {
        const message = `Member ${member.id} is linked to another subject`;
        return { refusal: new ApiError("sso_account_mismatch", message), userId: member.id };
    }

    const isActive = member?.status === "active";
    const userId = isActive
        ? member.id
        : await activateMember(transaction, org.id, { ...identity, email });
    await linkIdentity(transaction, { orgId: org.id, userId }, identity);
    return { hasJoined: !isActive, userId };
}

export function findLinkedMember(
    transaction: Transaction,
    orgId: string,
    { issuer, subject }: ProviderIdentity,
): Promise<{ id: string; status: string } | undefined> {
    return transaction
        .selectFrom("ssoIdentities")
        .innerJoin("users", "users.id", "ssoIdentities.userId")
        .select(["users.id", "users.status"])
        .where((where) => where.and({ issuer, "ssoIdentities.orgId": orgId, subject }))
        .executeTakeFirst();
}

export async function linkIdentity(
    transaction: Transaction,
    { orgId, userId }: { orgId: string; userId: string },
    { issuer, subject }: ProviderIdentity,
): Promise<void> {
    await transaction
        .insertInto("ssoIdentities")
        .values({ issuer, orgId, subject, userId })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet({ issuer, subject }))
        .execute();
}

export function createMissingEmailError(): ApiError {
    return new ApiError("sso_email_missing", "The provider sent no verified email claim");
}

function refuseDeactivated(userId: string): Resolution {
    return { refusal: new ApiError("deactivated", `Member ${userId} is deactivated`), userId };
}

async function isLinked(transaction: Transaction, userId: string): Promise<boolean> {
    const query = transaction.selectFrom("ssoIdentities").select("userId");
    return (await query.where("userId", "=", userId).executeTakeFirst()) !== undefined;
}

/** Creates the member, or activates an invited one, and returns the id. */
async function activateMember(
    transaction: Transaction,
    orgId: string,
    { email, displayName = getDefaultDisplayName(email) }: { displayName?: string; email: string },
): Promise<string> {
    const values = { displayName, status: "active" } as const;
    const { id } = await transaction
        .insertInto("users")
        .values({ ...values, email, orgId, role: "member" })
        .onConflict((conflict) => conflict.column("email").doUpdateSet(values))
        .returning("id")
        .executeTakeFirstOrThrow();
    await transaction.deleteFrom("invitations").where("userId", "=", id).execute();
    return id;
}
