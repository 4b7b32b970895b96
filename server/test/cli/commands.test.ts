import { expect, onTestFinished, test } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import { runCommand } from "../../src/cli/run-command.ts";
import {
    acceptInvitation,
    createAdminAndMember,
    createInvitation,
    getAccount,
    NEW_PASSWORD,
    signIn,
} from "../support/accounts.ts";
import { alterAuditLog } from "../support/audit-log.ts";
import { createSsoOrg } from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const { DATABASE_URL, MASTER_KEY, PUBLIC_URL } = server.context.config;
const environment = { DATABASE_URL, MASTER_KEY: MASTER_KEY.toString("base64"), PUBLIC_URL };

function getLastLine(output: string) {
    return output.slice(output.lastIndexOf("\n") + 1);
}

async function acceptPrintedInvitation(output: string) {
    const { body } = await acceptInvitation(server, new URL(getLastLine(output)).hash.slice(1));
    return getAccount(server, body.accessToken);
}

test("migrate prepares an empty database", async () => {
    const databaseUrl = generateTestDatabaseUrl();
    await server.context.pool.query(`CREATE DATABASE ${new URL(databaseUrl).pathname.slice(1)}`);
    onTestFinished(() => dropDatabase(databaseUrl));

    const output = await runCommand(["migrate"], { ...environment, DATABASE_URL: databaseUrl });

    expect(output).toContain("Applied 0001-accounts.");
});

test("migrate leaves a current database unchanged", async () => {
    expect(await runCommand(["migrate"], environment)).toBe("The database is up to date.");
});

test("create-org prints the first admin's invitation", async () => {
    const output = await runCommand(
        ["create-org", "--name", "Stadt Süd", "--admin-email", "Ines@Stadt.example"],
        environment,
    );

    expect((await acceptPrintedInvitation(output)).body).toMatchObject({
        member: { email: "ines@stadt.example", role: "admin" },
        org: { domain: "stadt.example", name: "Stadt Süd" },
    });
});

test("create-org refuses a domain that has an org", async () => {
    const { admin } = await createAdminAndMember(server);

    await expect(
        runCommand(["create-org", "--name", "Second", "--admin-email", admin.email], environment),
    ).rejects.toThrow(/exists/);
});

test("restore-admin lets a deactivated member sign in as an admin", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const { email } = member;
    await admin.http.post(`/members/${member.id}/deactivate`);

    const code = getLastLine(await runCommand(["restore-admin", "--email", email], environment));

    await member.http.post("/auth/reset-password").send({ code, email, newPassword: NEW_PASSWORD });
    const { body } = await signIn(server, { email, password: NEW_PASSWORD });
    expect((await getAccount(server, body.accessToken)).body.member.role).toBe("admin");
});

test("restore-admin prints an invitation for someone who has not joined", async () => {
    const { email } = await createInvitation(server);

    const output = await runCommand(["restore-admin", "--email", email], environment);

    expect((await acceptPrintedInvitation(output)).body.member).toMatchObject({
        email,
        role: "admin",
    });
});

test("restore-admin points to disable-sso in an org with SSO", async () => {
    const { admin } = await createSsoOrg(server);

    const output = await runCommand(["restore-admin", "--email", admin.email], environment);

    expect(output).toContain("disable-sso");
});

test("disable-sso lets an admin sign in with a password", async () => {
    const { admin } = await createSsoOrg(server);

    await runCommand(["disable-sso", "--domain", admin.email.replace(/.*@/, "")], environment);

    await signIn(server, admin).expect(200);
});

test("verify-audit reports an intact log", async () => {
    await runCommand(
        ["create-org", "--name", "Intact", "--admin-email", "anna@intact.example"],
        environment,
    );

    expect(await runCommand(["verify-audit"], environment)).toContain(
        "intact.example: intact, entry count 1",
    );
});

test("verify-audit fails with the first altered entry", async () => {
    const { admin } = await createInvitation(server);
    const setAction = (action: string) =>
        alterAuditLog(server, (transaction) =>
            transaction
                .updateTable("auditEntries")
                .set({ action })
                .where("orgId", "=", admin.orgId)
                .execute(),
        );
    await setAction("call.start");
    onTestFinished(() => setAction("member.invite"));

    await expect(runCommand(["verify-audit"], environment)).rejects.toThrow("entry 1 is altered");
});

test("refuses a MASTER_KEY other than the database's", async () => {
    await createAdminAndMember(server);
    const MASTER_KEY = Buffer.alloc(32).toString("base64");

    await expect(runCommand(["verify-audit"], { ...environment, MASTER_KEY })).rejects.toThrow(
        /^MASTER_KEY does not decrypt/,
    );
});

test.each([
    [["create-org", "--name", "Stadt"], /^--admin-email/],
    [["migrate", "--force"], /Unknown option '--force'/],
    [["start"], /The command start is unknown/],
])("explains the invalid arguments %j", async (commandArguments, expectedMessage) => {
    await expect(runCommand(commandArguments, environment)).rejects.toThrow(expectedMessage);
});
