import { generateKeyPairSync, sign } from "node:crypto";

import { afterEach, expect, test, vi } from "vitest";

import { authorizeAtProvider } from "../../dev/fixtures/sso.ts";
import { generateToken } from "../../src/crypto/tokens.ts";
import { SSO_ATTEMPT_LIFETIME_MS } from "../../src/modules/sso/attempts.ts";
import {
    authorizeSignIn,
    createSsoOrg,
    sendCallback,
    signInWithSso,
    startSignIn,
} from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "error" });

afterEach(() => vi.restoreAllMocks());

/** Merges the result of `getChanges` into the provider's JSON responses at `path`. */
function alterResponses(path: string, getChanges: (body: { id_token: string }) => object) {
    vi.spyOn(server.context, "fetch").mockImplementation(async (url, init) => {
        const response = await server.services.fetch(url, init);
        if (url.pathname !== path) {
            return response;
        }
        const body = JSON.parse(await response.text());
        return Response.json({ ...body, ...getChanges(body) });
    });
}

function alterIdToken(claims: object, key = server.services.identityProvider.signingKey) {
    alterResponses("/token", (body) => {
        const [header = "", payload = ""] = body.id_token.split(".");
        const json = JSON.stringify({
            ...JSON.parse(Buffer.from(payload, "base64url").toString()),
            ...claims,
        });
        const signedText = `${header}.${Buffer.from(json).toString("base64url")}`;
        const signature = sign("sha256", Buffer.from(signedText), {
            dsaEncoding: "ieee-p1363",
            key,
        });
        return { id_token: `${signedText}.${signature.toString("base64url")}` };
    });
}

test("takes the address from an ID token that has one", async () => {
    const { member } = await createSsoOrg(server);
    alterIdToken({ email: member.email });

    expect((await signInWithSso(server, `other.${member.email}`)).body.userId).toBe(member.id);
});

test.each([{ aud: "other" }, { exp: 1 }, { iss: "https://other.example" }, { nonce: "other" }])(
    "refuses an ID token with %j",
    async (claims) => {
        const { member } = await createSsoOrg(server);
        alterIdToken(claims);

        expect((await signInWithSso(server, member.email)).body.code).toBe("sso_failed");
    },
);

test("asks the provider for a new login", async () => {
    const { member } = await createSsoOrg(server);

    const { parameters } = await startSignIn(server, member.email);

    expect(parameters).toMatchObject({ max_age: "30", prompt: "login" });
});

test("refuses a login at the provider that precedes the attempt", async () => {
    const { member } = await createSsoOrg(server);
    alterIdToken({ auth_time: Math.floor(Date.now() / 1000) - 600 });

    expect((await signInWithSso(server, member.email)).body.code).toBe("sso_failed");
});

test.each([0, undefined])("accepts an ID token with auth_time %s", async (authTime) => {
    const { member } = await createSsoOrg(server);
    alterIdToken({ auth_time: authTime });

    expect((await signInWithSso(server, member.email)).body.userId).toBe(member.id);
});

test("refuses an ID token that another key signed", async () => {
    const { member } = await createSsoOrg(server);
    alterIdToken({}, generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey);

    expect((await signInWithSso(server, member.email)).body.code).toBe("sso_failed");
});

test("refuses an unknown state", async () => {
    const { member } = await createSsoOrg(server);
    const request = { ...(await startSignIn(server, member.email)), state: generateToken() };

    const { body } = await sendCallback(
        server,
        await authorizeAtProvider(request, { email: member.email }),
    );

    expect(body.code).toBe("sso_attempt_expired");
});

test("refuses another PKCE verifier", async () => {
    const { member } = await createSsoOrg(server);
    const result = await authorizeSignIn(server, member.email);

    const { body } = await sendCallback(server, { ...result, codeVerifier: generateToken() });

    expect(body.code).toBe("sso_failed");
});

test("gives one session for a repeated callback", async () => {
    const { member } = await createSsoOrg(server);
    const result = await authorizeSignIn(server, member.email);

    const responses = await Promise.all([
        sendCallback(server, result),
        sendCallback(server, result),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 410]);
});

test("refuses a late callback", async () => {
    const { member } = await createSsoOrg(server);
    const result = await authorizeSignIn(server, member.email);
    server.clock.advance(SSO_ATTEMPT_LIFETIME_MS);

    expect((await sendCallback(server, result)).body.code).toBe("sso_attempt_expired");
});

test("refuses a callback after SSO was switched off", async () => {
    const { admin, member } = await createSsoOrg(server);
    const result = await authorizeSignIn(server, member.email);
    await admin.http.patch("/sso").send({ ssoEnabled: false }).expect(200);

    expect((await sendCallback(server, result)).body.code).toBe("sso_attempt_expired");
});

test("reports a sign-in that was cancelled at the provider", async () => {
    const { email } = (await createSsoOrg(server)).member;
    const result = await authorizeAtProvider(await startSignIn(server, email), {
        cancel: "",
        email,
    });

    expect((await sendCallback(server, result)).body.code).toBe("sso_denied");
});

test("sends no code to a token endpoint outside the allowed origins", async () => {
    const { member } = await createSsoOrg(server);
    alterResponses("/.well-known/openid-configuration", () => ({
        token_endpoint: server.url.replace("http:", "https:"),
    }));

    expect((await signInWithSso(server, member.email)).body.code).toBe("origin_not_allowed");
});
