import type { TestMember } from "../support/members.ts";

import supertest from "supertest";
import { describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { ACCOUNT_AND_ADDRESS_LIMIT } from "../../src/modules/passwords/throttling.ts";
import {
    createAdminAndMember,
    getAccount,
    issueResetCode,
    listAuditActions,
    NEW_PASSWORD,
    signIn,
} from "../support/accounts.ts";
import { addDevice, createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("changing a password", () => {
    function changePassword(member: TestMember, newPassword = NEW_PASSWORD) {
        return member.http
            .put("/me/password")
            .send({ currentPassword: member.password, newPassword });
    }

    test("replaces the old password", async () => {
        const member = await createMember(server);

        await changePassword(member);

        expect(await signIn(server, member)).toMatchObject({ status: 401 });
        expect(await signIn(server, { ...member, password: NEW_PASSWORD })).toMatchObject({
            status: 200,
        });
    });

    test("stores an Argon2id hash", async () => {
        const member = await createMember(server);

        await changePassword(member);

        const row = await server.context.database
            .selectFrom("users")
            .select("passwordHash")
            .where("id", "=", member.id)
            .executeTakeFirstOrThrow();
        expect(row.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    });

    test("ends only the other devices' sessions", async () => {
        const member = await createMember(server);
        const otherDevice = await addDevice(server, member);

        await changePassword(member);

        expect(await member.http.get("/me")).toMatchObject({ status: 200 });
        expect(await otherDevice.http.get("/me")).toMatchObject({
            body: { code: "session_expired" },
        });
    });

    test("refuses a short password", async () => {
        expect(await changePassword(await createMember(server), "short")).toMatchObject({
            status: 400,
        });
    });
});

describe("resetting a password", () => {
    const REFUSAL = { body: { code: "invalid_reset_code" } };

    function resetPassword({ email }: TestMember, code: string) {
        return supertest(server.url)
            .post("/auth/reset-password")
            .send({ code, email, newPassword: NEW_PASSWORD });
    }

    async function createMemberWithCode() {
        const { admin, member } = await createAdminAndMember(server);
        return { admin, code: await issueResetCode(server, member), member };
    }

    test("accepts a code in lower case with spaces", async () => {
        const { code, member } = await createMemberWithCode();

        expect(await resetPassword(member, code.toLowerCase().replaceAll("-", " "))).toMatchObject({
            status: 204,
        });
    });

    test("lets a member who used up their attempts sign in", async () => {
        const { code, member } = await createMemberWithCode();
        for (let index = 0; index < ACCOUNT_AND_ADDRESS_LIMIT.maxCount; index++) {
            await signIn(server, { ...member, password: "wrong" });
        }

        await resetPassword(member, code);

        expect(await signIn(server, { ...member, password: NEW_PASSWORD })).toMatchObject({
            status: 200,
        });
    });

    test("accepts only one of two concurrent uses", async () => {
        const { code, member } = await createMemberWithCode();

        const responses = await Promise.all([
            resetPassword(member, code),
            resetPassword(member, code),
        ]);

        expect(responses.map((response) => response.status).toSorted()).toEqual([204, 403]);
    });

    test("refuses an expired code", async () => {
        const { code, member } = await createMemberWithCode();
        server.clock.advance(DAY_MS);

        expect(await resetPassword(member, code)).toMatchObject(REFUSAL);
    });

    test("refuses another member's code", async () => {
        const { admin, code } = await createMemberWithCode();

        expect(await resetPassword(admin, code)).toMatchObject(REFUSAL);
    });

    test("refuses a code that was issued before a deactivation", async () => {
        const { admin, code, member } = await createMemberWithCode();
        await admin.http.post(`/members/${member.id}/deactivate`);

        expect(await resetPassword(member, code)).toMatchObject(REFUSAL);
    });

    test("audits the code and its use", async () => {
        const { code, member } = await createMemberWithCode();

        await resetPassword(member, code);

        expect(await listAuditActions(server, member.orgId)).toEqual([
            "password.issue_code",
            "password.reset",
        ]);
    });

    test("reports the reset only to the devices from before it", async () => {
        const { code, member } = await createMemberWithCode();

        await resetPassword(member, code);
        const { body } = await signIn(server, { ...member, password: NEW_PASSWORD });

        expect((await member.http.get("/me")).body.passwordResetAt).toBeTypeOf("string");
        expect((await getAccount(server, body.accessToken)).body.passwordResetAt).toBeNull();
    });

    test("stops reporting an acknowledged reset", async () => {
        const { code, member } = await createMemberWithCode();
        await resetPassword(member, code);

        await member.http.delete("/me/password-reset-notice");

        expect((await member.http.get("/me")).body.passwordResetAt).toBeNull();
    });
});
