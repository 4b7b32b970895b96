import supertest from "supertest";
import { expect, test } from "vitest";

import { DAY_MS, HOUR_MS } from "../../src/clock.ts";
import { sessionTokensSchema } from "../../src/modules/sessions/index.ts";
import { getAccount } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const SESSION_EXPIRED = { status: 401, body: { code: "session_expired" } };

function requestRefresh({ refreshToken }: { refreshToken: string }) {
    return supertest(server.url).post("/auth/refresh").send({ refreshToken });
}

async function rotateTokens(tokens: { refreshToken: string }) {
    return sessionTokensSchema.parse((await requestRefresh(tokens).expect(200)).body);
}

test("refuses an expired access token", async () => {
    const member = await createMember(server);
    server.clock.advance(HOUR_MS);

    expect(await member.http.get("/me")).toMatchObject({ body: { code: "token_expired" } });
});

test("replaces an expired access token", async () => {
    const member = await createMember(server);
    server.clock.advance(HOUR_MS);

    const { accessToken } = await rotateTokens(member);

    expect(await getAccount(server, accessToken)).toMatchObject({ status: 200 });
});

test("accepts the previous access token after a refresh", async () => {
    const member = await createMember(server);

    await rotateTokens(member);

    expect(await member.http.get("/me")).toMatchObject({ status: 200 });
});

test("accepts a refresh token again, days after its response was lost", async () => {
    const member = await createMember(server);
    await rotateTokens(member);
    server.clock.advance(3 * DAY_MS);

    const tokens = await rotateTokens(member);

    expect(await requestRefresh(tokens)).toMatchObject({ status: 200 });
});

test("keeps a response valid when a delayed duplicate of its request arrives", async () => {
    const member = await createMember(server);
    const tokens = await rotateTokens(member);

    await rotateTokens(member);

    expect(await requestRefresh(tokens)).toMatchObject({ status: 200 });
});

test("ends the session when a superseded refresh token is presented", async () => {
    const member = await createMember(server);
    const { accessToken } = await rotateTokens(await rotateTokens(member));

    await requestRefresh(member).expect(401);

    expect(await getAccount(server, accessToken)).toMatchObject(SESSION_EXPIRED);
});

test("accepts only one of two successors of a refresh token", async () => {
    const member = await createMember(server);
    const [first, second] = await Promise.all([rotateTokens(member), rotateTokens(member)]);

    await rotateTokens(first);

    expect(await requestRefresh(second)).toMatchObject(SESSION_EXPIRED);
});

test("refuses a refresh token after 30 days", async () => {
    const member = await createMember(server);
    server.clock.advance(30 * DAY_MS);

    expect(await requestRefresh(member)).toMatchObject(SESSION_EXPIRED);
});

test("reports a revocation to a device whose refresh token has expired", async () => {
    const member = await createMember(server);
    await member.http.post("/auth/logout");
    server.clock.advance(60 * DAY_MS);

    expect(await requestRefresh(member)).toMatchObject({ body: { code: "device_revoked" } });
});
