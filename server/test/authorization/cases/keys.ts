import type { AuthorizationCases, ProtectedCase } from "../authorization-case.ts";

import { describeFakeKey } from "../../../dev/services/key-service.ts";

const connectedKeyCase: ProtectedCase = {
    async arrange({ owner }) {
        const key = describeFakeKey(owner.orgId);
        await owner.http.put("/org-key/byok").send(key).expect(200);
        return { privateValues: [key.keyRef] };
    },
    nonMember: "forbidden",
    otherOrg: "filtered",
};

export const keyCases: AuthorizationCases = {
    getOrgKey: connectedKeyCase,
    verifyOrgKey: connectedKeyCase,
    rotateOrgKey: connectedKeyCase,
    connectOrgKey: {
        arrange: ({ owner }) => ({ body: describeFakeKey(owner.orgId) }),
        nonMember: "forbidden",
        otherOrg: "allowed",
    },
    replaceOrgKeyToken: {
        async arrange(scenario) {
            const { serviceUrl, token } = describeFakeKey(scenario.owner.orgId);
            return { ...(await connectedKeyCase.arrange(scenario)), body: { serviceUrl, token } };
        },
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
    disconnectOrgKey: { arrange: () => ({}), nonMember: "forbidden", otherOrg: "allowed" },
};
