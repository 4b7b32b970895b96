import type { ListCandidates } from "../../src/modules/search/candidates.ts";

import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
    createMessageLister,
    createRecordLister,
    indexRecords,
    saveMessageEntries,
    searchRecords,
} from "../../src/modules/search/index.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const RECORD_COUNT = 3000;
const DISTINCT_PREFIXES = Array.from({ length: 900 }, (_, index) => 100 + index).join(" ");

const server = await startTestServer();
const { database, keyRing } = server.context;
const { orgId } = await createMember(server);
const index = { cipher: await keyRing.getRecordCipher(orgId), orgId, recordType: "task" } as const;
const [largeScopeId, smallScopeId, hiddenScopeId] = [randomUUID(), randomUUID(), randomUUID()];

/** In result order. Three records share each time. */
const records = Array.from({ length: RECORD_COUNT }, (_, recordIndex) => ({
    id: randomUUID(),
    scopeId: [smallScopeId, hiddenScopeId][recordIndex % 7] ?? largeScopeId,
    sortTime: new Date(Math.floor(recordIndex / 3)),
    text: [
        recordIndex % 2 === 0 ? "common" : "compact",
        recordIndex % 25 === 0 ? "medium" : "",
        recordIndex % 1400 === 0 ? "rare" : "",
        recordIndex === 2 ? `long ${DISTINCT_PREFIXES}` : "",
    ].join(" "),
})).sort((left, right) => +right.sortTime - +left.sortTime || (left.id < right.id ? 1 : -1));

await indexRecords(
    database,
    index,
    records.map((record) => ({ ...record, scopeIds: [record.scopeId] })),
);
await saveMessageEntries(
    database,
    index,
    records.map((record) => ({ ...record, channelId: record.scopeId, createdAt: record.sortTime })),
);
// With every entry sampled, these few entries exceed the limit of one scan.
await database.updateTable("messageSearchEntries").set({ isSampled: true }).execute();

const scopeIds = [largeScopeId, smallScopeId];
const messageLister = createMessageLister(database, index.cipher, scopeIds);

async function listPages(
    listCandidates: ListCandidates,
    query: string,
    cursor?: string,
): Promise<string[][]> {
    const { items, nextCursor } = await searchRecords(
        { cursor, limit: 100, query },
        {
            getText: (record: (typeof records)[number]) => record.text,
            listCandidates,
            loadItems: (ids) => Promise.resolve(records.filter(({ id }) => ids.includes(id))),
        },
    );
    const nextPages = nextCursor === null ? [] : await listPages(listCandidates, query, nextCursor);
    return [items.map(({ id }) => id), ...nextPages];
}

describe.each([
    ["message", messageLister],
    ["record", createRecordLister(database, index, scopeIds)],
])("the %s index", (_, listCandidates) => {
    test.each(["common", "medium", "rare", "medium compact", "long 999"])(
        "pages through every match of %j in the caller's scopes, newest first",
        async (query) => {
            const expectedIds = records
                .filter(({ scopeId }) => scopeId !== hiddenScopeId)
                .filter(({ text }) => query.split(" ").every((word) => text.includes(word)))
                .map(({ id }) => id);

            expect((await listPages(listCandidates, query)).flat()).toEqual(expectedIds);
        },
    );
});

test("ends a request for messages at the limit of its scan", async () => {
    expect(await listPages(messageLister, "absent")).toEqual([[], [], [], [], [], []]);
});
