import type { AuthorizationCases } from "../authorization-case.ts";

export const sessionCases: AuthorizationCases = {
    refreshSession: {
        isPublic: true,
        arrange: ({ owner }) => ({ body: { refreshToken: owner.refreshToken } }),
    },
    signOut: { arrange: () => ({}), nonMember: "allowed", otherOrg: "allowed" },
    "session:renew": {
        arrange: ({ owner }) => ({ body: { accessToken: owner.accessToken } }),
        nonMember: "forbidden",
        otherOrg: "forbidden",
    },
};
