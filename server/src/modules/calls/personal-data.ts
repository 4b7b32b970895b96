import type { ServerContext } from "../../context.ts";
import type { DataSubject, PersonalDataHandler } from "../../hooks/personal-data.ts";

import { createJsonEntry } from "../../hooks/personal-data.ts";
import { createTitleDecryptor } from "./encryption.ts";

const HISTORY_PATH = "calls/history.json";

export function createCallDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: {
            callHistoryEntries: { archivePath: HISTORY_PATH },
            callInvitees: { omissionReason: "The rows repeat the attendees of calendar events." },
            callParticipants: {
                omissionReason: "The end of a call moves its rows to the history.",
            },
            calls: {
                archivePath: HISTORY_PATH,
                keepReason: "The call is in the other participants' history.",
            },
        },
        listArchiveEntries: (subject) => [
            createJsonEntry(HISTORY_PATH, () => loadHistory(context, subject)),
        ],
        async eraseData({ userId }) {
            for (const table of [
                "callParticipants",
                "callInvitees",
                "callHistoryEntries",
            ] as const) {
                await context.database.deleteFrom(table).where("userId", "=", userId).execute();
            }
        },
    };
}

async function loadHistory(
    context: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<object[]> {
    const decryptTitle = await createTitleDecryptor(context, orgId);
    const rows = await context.database
        .selectFrom("callHistoryEntries as entries")
        .innerJoin("calls", "calls.id", "callId")
        .select(["callId", "encryptedTitle", "hostId", "calleeId", "outcome"])
        .select(["entries.channelId", "entries.startedAt", "entries.endedAt"])
        .where("userId", "=", userId)
        .orderBy("entries.endedAt")
        .execute();
    return rows.map(({ encryptedTitle, ...row }) => ({
        ...row,
        title: decryptTitle(row.callId, encryptedTitle),
    }));
}
