import type { DevServer } from "../../dev/dev-server.ts";
import type { MemberFixture, MemberOptions, SessionFixture } from "../../dev/fixtures/accounts.ts";

import supertest from "supertest";

import {
    createMemberFixture,
    createOrgFixture,
    createSessionFixture,
} from "../../dev/fixtures/accounts.ts";

export interface TestMember extends MemberFixture, SessionFixture {
    /** Sends requests with the member's access token. */
    http: ReturnType<typeof supertest.agent>;
}

/** Creates a signed-in member. Without `orgId`, the member gets a new org. */
export async function createMember(
    server: DevServer,
    { orgId, ...options }: MemberOptions & { orgId?: string } = {},
): Promise<TestMember> {
    orgId ??= (await createOrgFixture(server.context)).id;
    return addDevice(server, await createMemberFixture(server.context, orgId, options));
}

export async function addDevice(server: DevServer, member: MemberFixture): Promise<TestMember> {
    const session = await createSessionFixture(server.context, member);
    const http = supertest.agent(server.url).auth(session.accessToken, { type: "bearer" });
    return { ...member, ...session, http };
}
