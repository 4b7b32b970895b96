import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { CallRow } from "./repository.ts";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds } from "../../clock.ts";
import { generateToken, hashToken } from "../../crypto/tokens.ts";
import { createAppLink } from "../../http/app-link.ts";
import { decryptCallText, encryptCallText } from "./encryption.ts";
import { MEETING_LINK_MARGIN_MS } from "./limits.ts";

export const CALL_LINK_PATH = "/call";

/** Revokes the call's current link, if it has one, and returns the URL of a new one. */
export async function issueCallLink(
    { config }: ServerContext,
    transaction: Transaction,
    call: CallRow,
): Promise<string> {
    await transaction
        .updateTable("callLinks")
        .set({ encryptedToken: null })
        .where("callId", "=", call.id)
        .execute();
    const token = generateToken();
    await transaction
        .insertInto("callLinks")
        .values({
            callId: call.id,
            encryptedToken: encryptCallText(config, call.id, token),
            orgId: call.orgId,
            tokenHash: hashToken(token),
        })
        .execute();
    return createAppLink(config, CALL_LINK_PATH, token);
}

export async function getCallLink(
    { config, database }: ServerContext,
    callId: string,
): Promise<string> {
    const { encryptedToken } = await database
        .selectFrom("callLinks")
        .select("encryptedToken")
        .where("callId", "=", callId)
        .where("encryptedToken", "is not", null)
        .$narrowType<{ encryptedToken: Buffer }>()
        .executeTakeFirstOrThrow();
    return createAppLink(config, CALL_LINK_PATH, decryptCallText(config, callId, encryptedToken));
}

/** Returns the call that `token` opens now, or throws the reason why it does not. */
export async function authorizeLink(context: ServerContext, token: string): Promise<CallRow> {
    const link = await context.database
        .selectFrom("callLinks")
        .innerJoin("calls", "calls.id", "callLinks.callId")
        .selectAll("calls")
        .select("encryptedToken")
        .where("tokenHash", "=", hashToken(token))
        .executeTakeFirst();
    if (link === undefined) {
        throw new ApiError("invalid_call_link", "token does not belong to a call");
    }
    const { encryptedToken, ...call } = link;
    if (encryptedToken === null) {
        throw new ApiError("call_link_revoked", "The host replaced the link with this token");
    }
    if (call.expiresAt <= context.clock.now()) {
        throw new ApiError("call_link_expired", `token expired at ${call.expiresAt.toISOString()}`);
    }
    if (call.isSeries && !(await hasCurrentOccurrence(context, call.id))) {
        throw new ApiError("call_link_inactive", "token is valid only around an occurrence");
    }
    return call;
}

async function hasCurrentOccurrence(
    { clock, database }: ServerContext,
    callId: string,
): Promise<boolean> {
    const occurrence = await database
        .selectFrom("callOccurrences")
        .select("callId")
        .where("callId", "=", callId)
        .where("startsAt", "<=", addMilliseconds(clock.now(), MEETING_LINK_MARGIN_MS))
        .where("endsAt", ">", addMilliseconds(clock.now(), -MEETING_LINK_MARGIN_MS))
        .executeTakeFirst();
    return occurrence !== undefined;
}
