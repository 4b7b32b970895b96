import type { AuthorizationCases } from "../authorization-case.ts";

import { issueResetCode, NEW_PASSWORD } from "../../support/accounts.ts";
import { arrangeSecondMember } from "./members.ts";

export const passwordCases: AuthorizationCases = {
    signIn: {
        isPublic: true,
        arrange: ({ owner }) => ({
            body: { deviceName: "Phone", email: owner.email, password: owner.password },
        }),
    },
    changePassword: {
        arrange: ({ owner }) => ({
            body: { currentPassword: owner.password, newPassword: NEW_PASSWORD },
        }),
        nonMember: "wrong_password",
        otherOrg: "wrong_password",
    },
    issueResetCode: { arrange: arrangeSecondMember, nonMember: "forbidden", otherOrg: "not_found" },
    resetPassword: {
        isPublic: true,
        arrange: async ({ owner, server }) => ({
            body: {
                code: await issueResetCode(server, owner),
                email: owner.email,
                newPassword: NEW_PASSWORD,
            },
        }),
    },
    acknowledgePasswordReset: { arrange: () => ({}), nonMember: "allowed", otherOrg: "allowed" },
};
