import type { AuthorizationCases } from "../authorization-case.ts";

export const notificationCases: AuthorizationCases = {
    registerPushToken: {
        arrange: () => ({ body: { kinds: ["mail"], token: "token" } }),
        nonMember: "allowed",
        otherOrg: "allowed",
    },
};
