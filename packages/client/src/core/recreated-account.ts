// A restore of the server can lose an account, which an admin then invites again under a new id.
import type { Api, SessionTokens } from "../api";
import type { Session } from "../session";

import { createPublicApi } from "../api";
import { evictChannel } from "../chat";
import { listMembersQueryLimitMax } from "../schemas";

type RequestOptions = Parameters<Api["getAccount"]>[0];

/**
 * Whether `tokens` belong to the address of `formerSession`, whose account the server lacks. The
 * directory still lists a deactivated or erased member, so their successor does not match.
 */
export async function isRecreatedAccount(
    formerSession: Session,
    tokens: SessionTokens,
): Promise<boolean> {
    const { database, serverUrl, userId: formerUserId } = formerSession;
    if (tokens.userId === formerUserId) return false;
    const formerMember = await database
        .selectFrom("members")
        .select("email")
        .where("id", "=", formerUserId)
        .executeTakeFirst();
    const api = createPublicApi(serverUrl);
    const options = { headers: { Authorization: `Bearer ${tokens.accessToken}` } };
    const { member } = (await api.getAccount(options)).data;
    return member.email === formerMember?.email && !(await hasMember(api, options, formerUserId));
}

/** Erases the former account's channels, cached queries and key packages. The outbox stays. */
export async function eraseReceivedData(formerSession: Session): Promise<void> {
    const { database } = formerSession;
    for (const { id } of await database.selectFrom("channels").select("id").execute()) {
        await evictChannel(formerSession, id);
    }
    for (const tableName of ["cachedQueries", "mlsKeyPackages"] as const) {
        await database.deleteFrom(tableName).execute();
    }
}

async function hasMember(
    api: Api,
    options: RequestOptions,
    userId: string,
    cursor?: string,
): Promise<boolean> {
    const { data } = await api.listMembers({ cursor, limit: listMembersQueryLimitMax }, options);
    if (data.items.some(({ id }) => id === userId)) return true;
    return data.nextCursor !== null && hasMember(api, options, userId, data.nextCursor);
}
