import type { AuthorizationCases } from "../authorization-case.ts";

export const orgCases: AuthorizationCases = {
    discoverOrg: { isPublic: true, arrange: ({ owner }) => ({ body: { email: owner.email } }) },
};
