import axios from "axios";

import { getTestServerUrl } from "./server";

interface MemberOptions {
    displayName?: string;
    email?: string;
    password?: string;
    role?: "admin" | "member";
}

export interface TestMember extends Required<MemberOptions> {
    id: string;
    orgId: string;
    serverUrl: string;
}

export interface TestOrg {
    id: string;
    name: string;
    domain: string;
    /** Creates an active member who has no device yet. */
    createMember: (options?: MemberOptions) => Promise<TestMember>;
    /** Switches the org to the fake identity provider. */
    enableSso: () => Promise<unknown>;
}

/** Creates an org without members, so that tests on one server do not affect each other. */
export async function createTestOrg(serverUrl = getTestServerUrl()): Promise<TestOrg> {
    const controls = axios.create({ baseURL: `${serverUrl}/dev` });
    const { data: org } = await controls.post<Pick<TestOrg, "domain" | "id" | "name">>("/orgs", {});
    return {
        ...org,
        enableSso: () => controls.post(`/orgs/${org.id}/sso`),
        async createMember(options = {}) {
            const { data } = await controls.post<Omit<TestMember, "serverUrl">>(
                `/orgs/${org.id}/members`,
                options,
            );
            return { ...data, serverUrl };
        },
    };
}
