import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";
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
    await assertLinkValid(context.database, call, context.clock.now());
    return call;
}

export async function assertLinkValid(database: Database, call: CallRow, now: Date): Promise<void> {
    if (call.expiresAt <= now) {
        throw new ApiError(
            "call_link_expired",
            `The link expired at ${call.expiresAt.toISOString()}`,
        );
    }
    await database
        .selectFrom("calls")
        .select("id")
        .where("id", "=", call.id)
        .where((builder) => isLinkValid(builder, now))
        .executeTakeFirstOrThrow(
            () => new ApiError("call_link_inactive", "The link is valid only around an occurrence"),
        );
}

/** A link is valid until its call expires, and that of a series only around an occurrence. */
export function isLinkValid(
    builder: ExpressionBuilder<DB, "calls">,
    now: Date,
): Expression<SqlBool> {
    const currentOccurrence = builder
        .selectFrom("callOccurrences")
        .select("callId")
        .whereRef("callOccurrences.callId", "=", "calls.id")
        .where("startsAt", "<=", addMilliseconds(now, MEETING_LINK_MARGIN_MS))
        .where("endsAt", ">", addMilliseconds(now, -MEETING_LINK_MARGIN_MS));
    return builder.and([
        builder("calls.expiresAt", ">", now),
        builder.or([builder("isSeries", "=", false), builder.exists(currentOccurrence)]),
    ]);
}
