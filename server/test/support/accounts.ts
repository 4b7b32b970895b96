import type { DevServer } from "../../dev/dev-server.ts";
import type { InvitationBatch } from "../../src/modules/invitations/schemas.ts";
import type { TestMember } from "./members.ts";

import supertest from "supertest";
import { z } from "zod";

import { invitationBatchSchema } from "../../src/modules/invitations/schemas.ts";
import { resetCodeSchema } from "../../src/modules/passwords/schemas.ts";
import { createMember } from "./members.ts";

export const NEW_PASSWORD = "a new long password";

export function signIn(
    server: DevServer,
    { deviceId, email, password }: { deviceId?: string; email: string; password: string },
): supertest.Test {
    return supertest(server.url)
        .post("/auth/login")
        .send({ deviceId, deviceName: "Phone", email, password });
}

export function getAccount(server: DevServer, accessToken: string): supertest.Test {
    return supertest(server.url).get("/me").auth(accessToken, { type: "bearer" });
}

export async function createAdminAndMember(
    server: DevServer,
): Promise<Record<"admin" | "member", TestMember>> {
    const admin = await createMember(server, { role: "admin" });
    return { admin, member: await createMember(server, { orgId: admin.orgId }) };
}

export async function issueResetCode(server: DevServer, member: TestMember): Promise<string> {
    const admin = await createMember(server, { orgId: member.orgId, role: "admin" });
    const response = await admin.http.post(`/members/${member.id}/reset-code`).expect(200);
    return resetCodeSchema.parse(response.body).code;
}

export async function inviteAddresses(
    admin: TestMember,
    emails: string[],
): Promise<InvitationBatch> {
    const response = await admin.http
        .post("/invitations")
        .send({ emails, role: "member" })
        .expect(200);
    return invitationBatchSchema.parse(response.body);
}

/** Invites one address to a new org. */
export async function createInvitation(
    server: DevServer,
): Promise<{ admin: TestMember; email: string; token: string; userId: string }> {
    const admin = await createMember(server, { role: "admin" });
    const email = `new.${admin.email}`;
    const { invitations } = await inviteAddresses(admin, [email]);
    const { link, userId } = z.object({ link: z.url(), userId: z.string() }).parse(invitations[0]);
    return { admin, email, token: new URL(link).hash.slice(1), userId };
}

/** Returns the org's audit actions, oldest first. */
export async function listAuditActions(server: DevServer, orgId: string): Promise<string[]> {
    const entries = await server.context.database
        .selectFrom("auditEntries")
        .select("action")
        .where("orgId", "=", orgId)
        .orderBy("sequenceNumber")
        .execute();
    return entries.map((entry) => entry.action);
}

export function acceptInvitation(server: Pick<DevServer, "url">, token: string): supertest.Test {
    return supertest(server.url)
        .post("/invitations/accept")
        .send({ deviceName: "Phone", displayName: "Ines Moreau", password: NEW_PASSWORD, token });
}
