import type { Caller } from "../../src/api/caller.ts";

import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { appendAuditEntry, verifyAuditLog } from "../../src/modules/audit/index.ts";
import { alterAuditLog } from "../support/audit-log.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const { context } = server;

function appendEntry(caller: Caller) {
    return context.database.transaction().execute((transaction) =>
        appendAuditEntry(context, transaction, caller, {
            action: "task.assign",
            subjectId: caller.userId,
            targetId: randomUUID(),
        }),
    );
}

async function createLog(entryCount: number) {
    const { caller } = await createMember(server);
    await Promise.all(Array.from({ length: entryCount }, () => appendEntry(caller)));
    return caller;
}

function deleteEntry(orgId: string, sequenceNumber: number) {
    return alterAuditLog(server, (transaction) =>
        transaction
            .deleteFrom("auditEntries")
            .where((where) => where.and({ orgId, sequenceNumber }))
            .execute(),
    );
}

async function findFault(orgId: string) {
    return (await verifyAuditLog(context, orgId)).fault;
}

test.each([0, 40])("verifies a log of %i concurrent appends", async (entryCount) => {
    const { orgId } = await createLog(entryCount);

    expect(await verifyAuditLog(context, orgId)).toMatchObject({
        fault: null,
        intactCount: entryCount,
    });
});

test.each([
    "UPDATE audit_entries SET action = 'call.start'",
    "DELETE FROM audit_entries",
    "TRUNCATE audit_entries CASCADE",
])("refuses %s", async (statement) => {
    await expect(context.pool.query(statement)).rejects.toThrow(/append-only/);
});

test.each([
    ["action", { action: "call.start" }],
    ["actor", { actorId: null }],
    ["subject", { subjectId: null }],
    ["target", { targetId: randomUUID() }],
    ["time", { at: new Date(0) }],
])("names the entry whose %s was altered", async (_fieldName, values) => {
    const { orgId } = await createLog(3);

    await alterAuditLog(server, (transaction) =>
        transaction
            .updateTable("auditEntries")
            .set(values)
            .where((where) => where.and({ orgId, sequenceNumber: 2 }))
            .execute(),
    );

    expect(await findFault(orgId)).toEqual({ kind: "altered", sequenceNumber: 2 });
});

test.each([1, 2, 3])("names the missing entry %i of 3", async (sequenceNumber) => {
    const { orgId } = await createLog(3);

    await deleteEntry(orgId, sequenceNumber);

    expect(await findFault(orgId)).toEqual({ kind: "missing", sequenceNumber });
});

test("detects a truncated log after later entries were appended", async () => {
    const caller = await createLog(3);
    await deleteEntry(caller.orgId, 3);
    await context.database
        .updateTable("auditChains")
        .set({ entryCount: 2 })
        .where("orgId", "=", caller.orgId)
        .execute();

    await appendEntry(caller);

    expect(await findFault(caller.orgId)).toMatchObject({ sequenceNumber: 3 });
});

test("verifies after IP addresses were erased", async () => {
    const caller = await createLog(0);
    await appendEntry({ ...caller, ipAddress: "192.0.2.8" });

    await context.database
        .deleteFrom("auditIpAddresses")
        .where("orgId", "=", caller.orgId)
        .execute();

    expect(await findFault(caller.orgId)).toBeNull();
});
