import type { AuthorizationCases, OperationInput, Scenario } from "../authorization-case.ts";

import { uploadFile } from "../../support/files.ts";
import { createMember } from "../../support/members.ts";

export async function arrangeSecondMember({ owner, server }: Scenario): Promise<OperationInput> {
    const { id } = await createMember(server, { orgId: owner.orgId });
    return { params: { id } };
}

export const memberCases: AuthorizationCases = {
    getAccount: {
        arrange: ({ owner }) => ({ privateValues: [owner.email] }),
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    updateProfile: {
        arrange: ({ owner }) => ({ body: { displayName: "Anna" }, privateValues: [owner.email] }),
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    setProfilePhoto: {
        async arrange({ owner }) {
            const { id, sizeBytes } = await uploadFile(owner, Buffer.from("photo"));
            return { body: { photo: { id, sizeBytes } } };
        },
        nonMember: "not_found",
        otherOrg: "not_found",
    },
    listMembers: {
        arrange: ({ owner }) => ({ privateValues: [owner.email] }),
        nonMember: "allowed",
        otherOrg: "filtered",
    },
    changeMemberRole: {
        arrange: async (scenario) => ({
            ...(await arrangeSecondMember(scenario)),
            body: { role: "admin" },
        }),
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
    deactivateMember: {
        arrange: arrangeSecondMember,
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
    reactivateMember: {
        arrange: arrangeSecondMember,
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
};
