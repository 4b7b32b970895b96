import type { TestMember } from "../support/members.ts";

import { expect, test } from "vitest";

import { MINUTE_MS } from "../../src/clock.ts";
import { appendAuditEntry } from "../../src/modules/audit/index.ts";
import { SCAN_BATCH_SIZE } from "../../src/modules/audit/repository.ts";
import { auditEntryPageSchema } from "../../src/modules/audit/schemas.ts";
import { createAdminAndMember, signIn } from "../support/accounts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createLog() {
    const { admin, member } = await createAdminAndMember(server);
    await signIn(server, admin);
    server.clock.advance(MINUTE_MS);
    const splitTime = server.clock.now().toISOString();
    await member.http.patch("/me").send({ displayName: "=SUM(1,2)" });
    await admin.http.post(`/members/${member.id}/deactivate`);
    return { admin, member, splitTime };
}

async function listActions(admin: TestMember, query: object) {
    const { body } = await admin.http.get("/audit").query(query);
    return auditEntryPageSchema.parse(body).items.map((entry) => entry.action);
}

test("lists the newest entry first, with its actor, target and address", async () => {
    const { admin, member } = await createLog();

    const { body } = await admin.http.get("/audit");

    expect(body.items[0]).toMatchObject({
        action: "member.deactivate",
        actorId: admin.id,
        ip: "127.0.0.1",
        targetId: member.id,
    });
});

test("filters by a member as actor or subject", async () => {
    const { admin, member } = await createLog();

    expect(await listActions(admin, { userId: member.id })).toEqual([
        "member.deactivate",
        "member.rename",
    ]);
});

test("pages through a member's entries as actor and subject", async () => {
    const { admin, member } = await createLog();
    const query = { limit: 1, userId: member.id };

    const { body } = await admin.http.get("/audit").query(query);

    expect(await listActions(admin, { ...query, cursor: body.nextCursor })).toEqual([
        "member.rename",
    ]);
});

test("filters by action", async () => {
    const { admin } = await createLog();

    expect(await listActions(admin, { action: "member.rename" })).toEqual(["member.rename"]);
});

test("filters by time", async () => {
    const { admin, splitTime } = await createLog();

    expect(await listActions(admin, { to: splitTime })).toEqual(["auth.sign_in"]);
    expect(await listActions(admin, { from: splitTime })).toEqual([
        "member.deactivate",
        "member.rename",
    ]);
});

test("pages through a time range", async () => {
    const { admin, splitTime } = await createLog();
    const query = { from: splitTime, limit: 1 };

    const { nextCursor: cursor } = (await admin.http.get("/audit").query(query)).body;

    expect(await listActions(admin, { ...query, cursor })).toEqual(["member.rename"]);
});

test("exports a name that looks like a formula as text", async () => {
    const { admin, member } = await createLog();

    const { text } = await admin.http.get("/audit/export");

    expect(text).toContain(`member.rename,${member.id},"'=SUM(1,2)",${member.email}`);
});

test("audits an export", async () => {
    const { admin } = await createAdminAndMember(server);

    await admin.http.get("/audit/export");

    expect(await listActions(admin, {})).toEqual(["audit.export"]);
});

test("scans a log that is longer than one batch", async () => {
    const { admin } = await createAdminAndMember(server);
    await server.context.database.transaction().execute(async (transaction) => {
        for (let index = 0; index < SCAN_BATCH_SIZE; index++) {
            await appendAuditEntry(server.context, transaction, admin.caller, {
                action: "call.start",
                targetId: admin.id,
            });
        }
    });

    const { text } = await admin.http.get("/audit/export");
    const { body } = await admin.http.get("/audit/verification");

    expect(text.trim().split("\n").slice(1)).toHaveLength(SCAN_BATCH_SIZE + 1);
    expect(body).toMatchObject({ fault: null, intactCount: SCAN_BATCH_SIZE + 1 });
});
