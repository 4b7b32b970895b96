import type { AuthorizationCases, OperationInput, Scenario } from "../authorization-case.ts";

import { enableSsoFixture } from "../../../dev/fixtures/sso.ts";
import { PROVIDER_SETTINGS } from "../../../dev/services/identity-provider.ts";
import { authorizeSignIn, authorizeTest } from "../../support/sso.ts";

async function arrangeProvider({ owner, server }: Scenario): Promise<OperationInput> {
    await enableSsoFixture(server.context, owner.orgId);
    return { privateValues: [PROVIDER_SETTINGS.issuer] };
}

export const ssoCases: AuthorizationCases = {
    startSsoSignIn: {
        isPublic: true,
        async arrange(scenario) {
            await arrangeProvider(scenario);
            return { body: { email: scenario.owner.email } };
        },
    },
    completeSsoSignIn: {
        isPublic: true,
        async arrange(scenario) {
            await arrangeProvider(scenario);
            const result = await authorizeSignIn(scenario.server, scenario.owner.email);
            return { body: { ...result, deviceName: "Phone" } };
        },
    },
    getSso: { arrange: arrangeProvider, nonMember: "forbidden", otherOrg: "filtered" },
    updateSso: {
        arrange: async (scenario) => ({
            ...(await arrangeProvider(scenario)),
            body: { ssoEnabled: false },
        }),
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
    startSsoTest: {
        arrange: () => ({ body: PROVIDER_SETTINGS }),
        nonMember: "forbidden",
        otherOrg: "allowed",
    },
    completeSsoTest: {
        arrange: async ({ owner }) => ({ body: await authorizeTest(owner) }),
        admin: "sso_test_wrong_account",
        nonMember: "forbidden",
        otherOrg: "sso_attempt_expired",
    },
    unlinkSsoIdentity: {
        arrange: ({ owner }) => ({ params: { id: owner.id } }),
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
};
