import { expect, test } from "vitest";

import { enableSsoFixture } from "../../dev/fixtures/sso.ts";
import {
    acceptInvitation,
    createInvitation,
    getAccount,
    inviteAddresses,
    listAuditActions,
    signIn,
} from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { createSsoOrg, signInWithSso } from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const { claimsByLogin } = server.services.identityProvider;

test("tells the app to use SSO", async () => {
    const { member } = await createSsoOrg(server);

    const { body } = await member.http.post("/auth/discover").send({ email: member.email });

    expect(body.method).toBe("sso");
});

test("links an existing member by an address with capitals", async () => {
    const { member } = await createSsoOrg(server);
    claimsByLogin.set(member.email, { email: member.email.toUpperCase() });

    expect((await signInWithSso(server, member.email)).body.userId).toBe(member.id);
});

test("activates an invited member under the provider's name", async () => {
    const { admin } = await createSsoOrg(server);
    const email = admin.email.replace(/.*@/, "ines.moreau@");
    await inviteAddresses(admin, [email]);

    const { body } = await signInWithSso(server, email);

    const { member } = (await getAccount(server, body.accessToken)).body;
    expect(member).toMatchObject({ displayName: "Ines Moreau", status: "active" });
});

test("audits an invited member's first sign-in", async () => {
    const { admin } = await createSsoOrg(server);
    const email = admin.email.replace(/.*@/, "ines.moreau@");
    await inviteAddresses(admin, [email]);

    await signInWithSso(server, email);

    const expectedActions = ["member.invite", "member.join", "auth.sign_in_sso"];
    expect(await listAuditActions(server, admin.orgId)).toEqual(expectedActions);
});

test("identifies a linked member by subject after the provider changes the address", async () => {
    const { admin, member } = await createSsoOrg(server);
    await signInWithSso(server, member.email);
    claimsByLogin.set(member.email, { email: admin.email });

    expect((await signInWithSso(server, member.email)).body.userId).toBe(member.id);
});

async function reassignAddress() {
    const { admin, member } = await createSsoOrg(server);
    await signInWithSso(server, member.email);
    const login = `successor.${member.email}`;
    claimsByLogin.set(login, { email: member.email });
    return { admin, login, member };
}

test("refuses another subject that has a linked member's address", async () => {
    const { login } = await reassignAddress();

    expect((await signInWithSso(server, login)).body.code).toBe("sso_account_mismatch");
});

test("links another subject after an admin unlinks the member", async () => {
    const { admin, login, member } = await reassignAddress();

    await admin.http.delete(`/members/${member.id}/sso-identity`).expect(204);

    expect((await signInWithSso(server, login)).body.userId).toBe(member.id);
});

test("refuses someone who was not invited", async () => {
    const { admin } = await createSsoOrg(server);

    expect((await signInWithSso(server, `new.${admin.email}`)).body.code).toBe("sso_not_invited");
});

test("creates a member when the admin allows it", async () => {
    const { admin } = await createSsoOrg(server);
    await admin.http.patch("/sso").send({ createsMembers: true }).expect(200);
    const email = `new.${admin.email}`;

    const { body } = await signInWithSso(server, email);

    const { member } = (await getAccount(server, body.accessToken)).body;
    expect(member).toMatchObject({ email, role: "member" });
});

test("refuses the address of another org's member", async () => {
    const { admin } = await createSsoOrg(server);
    await admin.http.patch("/sso").send({ createsMembers: true }).expect(200);
    const outsider = await createMember(server);

    const { body } = await signInWithSso(server, admin.email, outsider.email);

    expect(body.code).toBe("sso_not_invited");
});

test.each([{ email_verified: false }, { email: undefined }])(
    "refuses claims %o",
    async (claims) => {
        const { member } = await createSsoOrg(server);
        claimsByLogin.set(member.email, claims);

        expect((await signInWithSso(server, member.email)).body.code).toBe("sso_email_missing");
    },
);

test("refuses a deactivated member", async () => {
    const { admin, member } = await createSsoOrg(server);
    await signInWithSso(server, member.email);
    await admin.http.post(`/members/${member.id}/deactivate`);

    expect((await signInWithSso(server, member.email)).body.code).toBe("deactivated");
});

test("audits the sign-in of a deactivated member", async () => {
    const { admin, member } = await createSsoOrg(server);
    await signInWithSso(server, member.email);
    await admin.http.post(`/members/${member.id}/deactivate`);

    await signInWithSso(server, member.email);

    expect((await listAuditActions(server, admin.orgId)).at(-1)).toBe("auth.sign_in_failed");
});

test("refuses someone whose invitation was withdrawn", async () => {
    const { admin, email, userId } = await createInvitation(server);
    await enableSsoFixture(server.context, admin.orgId);
    await admin.http.post(`/members/${userId}/deactivate`);

    expect((await signInWithSso(server, email)).body.code).toBe("deactivated");
});

test("refuses a password while SSO is on", async () => {
    const { member } = await createSsoOrg(server);

    expect((await signIn(server, member)).body.code).toBe("sso_required");
});

test("refuses to join by invitation link while SSO is on", async () => {
    const { admin, token } = await createInvitation(server);
    await enableSsoFixture(server.context, admin.orgId);

    expect((await acceptInvitation(server, token)).body.code).toBe("sso_required");
});
