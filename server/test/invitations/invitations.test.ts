import supertest from "supertest";
import { expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import {
    acceptInvitation,
    createAdminAndMember,
    createInvitation,
    getAccount,
    inviteAddresses,
    listAuditActions,
    NEW_PASSWORD,
    signIn,
} from "../support/accounts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ PUBLIC_URL: "https://kontor.example" });
const http = supertest(server.url);
const REFUSAL = { status: 404, body: { code: "invalid_invitation" } };

test("previews the org and address", async () => {
    const { email, token } = await createInvitation(server);

    const { body } = await http.post("/invitations/preview").send({ token });

    expect(body).toMatchObject({ email, orgName: "Test Clinic" });
});

test("signs the new member in under their name", async () => {
    const { email, token } = await createInvitation(server);

    const { body } = await acceptInvitation(server, token);

    expect((await getAccount(server, body.accessToken)).body.member).toMatchObject({
        displayName: "Ines Moreau",
        email,
        status: "active",
    });
});

test("sets the password", async () => {
    const { email, token } = await createInvitation(server);

    await acceptInvitation(server, token);

    expect(await signIn(server, { email, password: NEW_PASSWORD })).toMatchObject({ status: 200 });
});

test("audits the invitation and its acceptance", async () => {
    const { admin, token } = await createInvitation(server);

    await acceptInvitation(server, token);

    expect(await listAuditActions(server, admin.orgId)).toEqual([
        "member.invite",
        "member.join",
        "auth.sign_in",
    ]);
});

test("accepts only one of two concurrent uses", async () => {
    const { token } = await createInvitation(server);

    const responses = await Promise.all([
        acceptInvitation(server, token),
        acceptInvitation(server, token),
    ]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 404]);
});

test("refuses a link after seven days", async () => {
    const { token } = await createInvitation(server);
    server.clock.advance(7 * DAY_MS);

    expect(await acceptInvitation(server, token)).toMatchObject(REFUSAL);
});

test("refuses a link that a newer one replaced", async () => {
    const { admin, email, token } = await createInvitation(server);
    await inviteAddresses(admin, [email]);

    expect(await acceptInvitation(server, token)).toMatchObject(REFUSAL);
});

test("refuses a withdrawn link after a reactivation", async () => {
    const { admin, token, userId } = await createInvitation(server);
    await admin.http.post(`/members/${userId}/deactivate`).expect(204);
    await admin.http.post(`/members/${userId}/reactivate`).expect(204);

    expect(await acceptInvitation(server, token)).toMatchObject(REFUSAL);
});

test("invites an address once, however it is capitalised", async () => {
    const { admin } = await createAdminAndMember(server);

    const { invitations } = await inviteAddresses(admin, [
        `Anna.${admin.email}`,
        ` anna.${admin.email}`,
    ]);

    expect(invitations).toMatchObject([{ email: `anna.${admin.email}` }]);
});

test("gives the reason for each skipped address", async () => {
    const { admin, member } = await createAdminAndMember(server);
    await admin.http.post(`/members/${member.id}/deactivate`);

    const { skipped } = await inviteAddresses(admin, [
        admin.email,
        member.email,
        "anna@other.example",
    ]);

    expect(skipped.map((address) => address.reason)).toEqual([
        "already_member",
        "deactivated",
        "other_domain",
    ]);
});

test("serves a page that opens the app with the server's address", async () => {
    expect((await http.get("/invite")).text).toContain(
        "kontor://invite?server=https%3A%2F%2Fkontor.example&amp;token=",
    );
});

test.each([
    ["de-AT,de;q=0.9", "In Kontor öffnen"],
    ["pl", "Open in Kontor"],
])("labels the page for Accept-Language %s with %s", async (language, label) => {
    expect((await http.get("/invite").set("Accept-Language", language)).text).toContain(label);
});
