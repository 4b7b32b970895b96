import { expect, test } from "vitest";

import { assertActiveMembers } from "../../src/modules/members/index.ts";
import { createAdminAndMember, createInvitation } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

test("lists only the members that changed after a version", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const { body: account } = await member.http.get("/me");
    await admin.http.patch("/me").send({ displayName: " Anna " });

    const { body } = await member.http
        .get("/members")
        .query({ afterVersion: account.member.directoryVersion });

    expect(body.items).toMatchObject([{ displayName: "Anna", id: admin.id }]);
});

test("repeats a member who changes between two pages", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const { body: firstPage } = await member.http.get("/members").query({ limit: 1 });
    await admin.http.patch("/me").send({ displayName: "Anna" });

    const { body } = await member.http.get("/members").query({ cursor: firstPage.nextCursor });

    expect(body.items).toMatchObject([{ id: member.id }, { displayName: "Anna" }]);
});

test.each([
    ["LINDQ", 1],
    ["a lin", 1],
    ["nN", 1],
    ["%", 0],
])("matches the search %s with %i members", async (search, expectedCount) => {
    const member = await createMember(server, { displayName: "Anna Lindqvist" });

    const { body } = await member.http.get("/members").query({ search });

    expect(body.items).toHaveLength(expectedCount);
});

test.each(["/me", "/members"])("omits password hashes from %s", async (path) => {
    const member = await createMember(server);

    expect((await member.http.get(path).expect(200)).text).not.toContain("argon2");
});

test("refuses a blank name", async () => {
    const member = await createMember(server);

    expect(await member.http.patch("/me").send({ displayName: "  " })).toMatchObject({
        status: 400,
    });
});

test("does not count an invited member as active", async () => {
    const { admin, userId } = await createInvitation(server);

    await expect(
        assertActiveMembers(server.context.database, admin.orgId, [admin.id, userId]),
    ).rejects.toMatchObject({ code: "member_not_active" });
});
