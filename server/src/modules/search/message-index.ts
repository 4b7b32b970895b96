// The index of messages, which is cheap to write: a search scans its channels' newest entries.
import type { RawBuilder } from "kysely";

import type { Database } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { ListCandidates, SortKey } from "./candidates.ts";

import { sql } from "kysely";

import { createOpaqueLimit } from "../../database/ordered-scan.ts";
import { compareSortKey, NEWEST_FIRST } from "./candidates.ts";
import { createTokenizer, tokenizeQuery } from "./tokens.ts";

const TOKEN_BYTES = 4;
/** An index row holds about 2,700 bytes. A message with more tokens is a candidate of any search. */
const MAX_PACKED_TOKEN_COUNT = 600;
/** One entry in 256 is sampled, so a scan ends after about 131,000 entries. */
const MAX_SCANNED_SAMPLE_COUNT = 512;
/** A scan proceeds in windows, whose ends are counted in sampled entries. */
const FIRST_WINDOW_SAMPLE_COUNT = 2;
const MAX_WINDOW_GROWTH_FACTOR = 4;
/** A window exceeds the size that is expected to fill the batch, so that it is usually the last. */
const WINDOW_MARGIN_FACTOR = 1.25;

/** None of these fields changes during the life of a message. */
interface MessageKey {
    channelId: string;
    createdAt: Date;
    id: string;
}

/** Adds or replaces the entries of `messages`, whose ids must be distinct. */
export async function saveMessageEntries(
    database: Database,
    { cipher, orgId }: { cipher: RecordCipher; orgId: string },
    messages: (MessageKey & { text: string })[],
): Promise<void> {
    const tokenizeText = createTokenizer(cipher.currentIndexKey);
    const entries = messages.map(({ channelId, createdAt, id, text }) => {
        const tokens = tokenizeText(text);
        const hex =
            tokens.length > MAX_PACKED_TOKEN_COUNT ? null : packTokens(tokens).toString("hex");
        return { channelId, hex, id, time: createdAt.toISOString() };
    });
    await sql`
        INSERT INTO message_search_entries (org_id, channel_id, record_id, sort_time, packed_tokens)
        SELECT ${orgId}, "channelId", id, time, decode(hex, 'hex')
        FROM json_to_recordset(${JSON.stringify(entries)})
            AS entries ("channelId" uuid, hex text, id uuid, time timestamptz)
        ON CONFLICT (channel_id, sort_time, record_id)
        DO UPDATE SET packed_tokens = excluded.packed_tokens
    `.execute(database);
}

export async function removeMessageEntries(
    database: Database,
    messages: MessageKey[],
): Promise<void> {
    const keys = messages.map(({ channelId, createdAt, id }) => ({ channelId, createdAt, id }));
    await sql`
        DELETE FROM message_search_entries
        USING json_to_recordset(${JSON.stringify(keys)})
            AS keys ("channelId" uuid, "createdAt" timestamptz, id uuid)
        WHERE (channel_id, sort_time, record_id) = ("channelId", "createdAt", id)
    `.execute(database);
}

/** The index orders each channel separately. Growing time windows merge the channels. */
export function createMessageLister(
    database: Database,
    cipher: RecordCipher,
    channelIds: string[],
): ListCandidates {
    async function listEntries(conditions: RawBuilder<boolean>[], limit: number) {
        const { rows } = await sql<SortKey>`
            SELECT entries.*
            FROM unnest(${channelIds}::uuid[]) AS channels (id), LATERAL (
                SELECT record_id, sort_time FROM message_search_entries
                WHERE channel_id = channels.id AND ${sql.join(conditions, sql` AND `)}
                ORDER BY ${NEWEST_FIRST} LIMIT ${createOpaqueLimit(limit)}
            ) AS entries
            ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
        `.execute(database);
        return rows;
    }

    return async ({ before, limit, queryWords }) => {
        const hasTokens = matchTokens(tokenizeQuery(cipher.indexKeys, queryWords));
        const samples = await listEntries(
            [sql`is_sampled`, compareSortKey("<", before)],
            MAX_SCANNED_SAMPLE_COUNT,
        );
        const candidates: SortKey[] = [];
        let windowStart = before;
        let sampleCount = FIRST_WINDOW_SAMPLE_COUNT;
        for (;;) {
            const windowEnd = samples[sampleCount - 1] ?? null;
            const conditions = [
                compareSortKey("<", windowStart),
                compareSortKey(">=", windowEnd),
                hasTokens,
            ];
            candidates.push(...(await listEntries(conditions, limit - candidates.length)));
            if (candidates.length === limit || windowEnd === null) {
                return { candidates };
            }
            if (sampleCount === MAX_SCANNED_SAMPLE_COUNT) {
                return { candidates, scanEnd: windowEnd };
            }
            windowStart = windowEnd;
            sampleCount = getNextSampleCount(sampleCount, candidates.length / limit);
        }
    };
}

/** Extrapolates from the `filledFraction` of the batch that the scan found up to `sampleCount`. */
function getNextSampleCount(sampleCount: number, filledFraction: number): number {
    const growthFactor = Math.min(WINDOW_MARGIN_FACTOR / filledFraction, MAX_WINDOW_GROWTH_FACTOR);
    return Math.min(Math.ceil(sampleCount * growthFactor), MAX_SCANNED_SAMPLE_COUNT);
}

/** Matches the entries that have all tokens of one of `tokenLists`. */
function matchTokens(tokenLists: number[][]): RawBuilder<boolean> {
    const alternatives = tokenLists.map((tokens) =>
        sql.join(
            tokens.map((token) => sql`position(${packTokens([token])} IN packed_tokens) > 0`),
            sql` AND `,
        ),
    );
    return sql`(${sql.join(alternatives, sql` OR `)}) IS NOT FALSE`;
}

function packTokens(tokens: number[]): Buffer {
    const packedTokens = Buffer.allocUnsafe(tokens.length * TOKEN_BYTES);
    tokens.forEach((token, index) => packedTokens.writeInt32BE(token, index * TOKEN_BYTES));
    return packedTokens;
}
