import type { DevServer } from "../../dev/dev-server.ts";
import type {
    AuthorizationRequest,
    AuthorizationResult,
    ProviderSettings,
} from "../../src/modules/sso/schemas.ts";
import type { TestMember } from "./members.ts";

import supertest from "supertest";

import { authorizeAtProvider, enableSsoFixture } from "../../dev/fixtures/sso.ts";
import { PROVIDER_SETTINGS } from "../../dev/services/identity-provider.ts";
import { createAdminAndMember } from "./accounts.ts";

export async function createSsoOrg(
    server: DevServer,
): Promise<Record<"admin" | "member", TestMember>> {
    const members = await createAdminAndMember(server);
    await enableSsoFixture(server.context, members.admin.orgId);
    return members;
}

export async function startSignIn(server: DevServer, email: string): Promise<AuthorizationRequest> {
    return (await supertest(server.url).post("/auth/sso/start").send({ email }).expect(200)).body;
}

/** Enters `email` in the app, and signs in at the provider as `login`. */
export async function authorizeSignIn(
    server: DevServer,
    email: string,
    login = email,
): Promise<AuthorizationResult> {
    return authorizeAtProvider(await startSignIn(server, email), { email: login });
}

export function sendCallback(server: DevServer, result: AuthorizationResult): supertest.Test {
    return supertest(server.url)
        .post("/auth/sso/callback")
        .send({ deviceName: "Phone", ...result });
}

export async function signInWithSso(
    server: DevServer,
    email: string,
    login = email,
): Promise<supertest.Response> {
    return sendCallback(server, await authorizeSignIn(server, email, login));
}

export async function authorizeTest(
    admin: TestMember,
    { login = admin.email, ...settings }: Partial<ProviderSettings> & { login?: string } = {},
): Promise<AuthorizationResult> {
    const { body } = await admin.http
        .post("/sso/test")
        .send({ ...PROVIDER_SETTINGS, ...settings })
        .expect(200);
    return authorizeAtProvider(body, { email: login });
}
