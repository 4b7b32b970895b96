import type { AuthorizationCases } from "../authorization-case.ts";

export const deviceCases: AuthorizationCases = {
    listDevices: {
        arrange: ({ owner }) => ({
            params: { id: owner.id },
            privateValues: [owner.caller.deviceId],
        }),
        admin: "allowed",
        nonMember: "not_found",
        otherOrg: "not_found",
    },
    revokeDevice: {
        arrange: ({ owner }) => ({ params: { id: owner.caller.deviceId } }),
        admin: "allowed",
        nonMember: "not_found",
        otherOrg: "not_found",
    },
};
