import type { AuthorizationCases, ProtectedCase } from "../authorization-case.ts";

import { createCommit, createEncryptedChannel, publishKeyPackage } from "../../support/mls.ts";

const MEMBERS_ONLY = { nonMember: "not_found", otherOrg: "not_found" } as const;
const OWN_DEVICE_ONLY = { nonMember: "allowed", otherOrg: "allowed" } as const;

const groupReadCase: ProtectedCase = {
    arrange: async ({ owner }) => ({
        params: { id: (await createEncryptedChannel(owner)).channelId },
    }),
    ...MEMBERS_ONLY,
};

export const mlsCases: AuthorizationCases = {
    getKeyPackageStatus: { arrange: () => ({}), ...OWN_DEVICE_ONLY },
    uploadKeyPackages: {
        arrange: () => ({ body: { keyPackages: [], lastResortKeyPackage: null } }),
        ...OWN_DEVICE_ONLY,
    },
    listDeviceKeys: {
        async arrange({ owner }) {
            await publishKeyPackage(owner);
            return { body: { deviceIds: [owner.caller.deviceId] }, privateValues: [owner.id] };
        },
        nonMember: "allowed",
        otherOrg: "filtered",
    },
    getMlsGroup: groupReadCase,
    getMlsGroupInfo: groupReadCase,
    claimKeyPackages: {
        arrange: async ({ owner }) => ({
            body: { deviceIds: [owner.caller.deviceId] },
            params: { id: (await createEncryptedChannel(owner)).channelId },
        }),
        ...MEMBERS_ONLY,
    },
    submitMlsCommit: {
        async arrange({ owner }) {
            const { channelId, state } = await createEncryptedChannel(owner);
            return { body: (await createCommit(state)).body, params: { id: channelId } };
        },
        ...MEMBERS_ONLY,
    },
    setE2eDefault: {
        arrange: () => ({ body: { e2eDefault: true } }),
        nonMember: "forbidden",
        otherOrg: "allowed",
    },
};
