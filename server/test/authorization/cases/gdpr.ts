import type { AuthorizationCases, Scenario } from "../authorization-case.ts";

import { createMember } from "../../support/members.ts";

const POLICY = { mailDays: null, messageDays: 3653, trashDays: null };

async function arrangeErasure({ owner, server }: Scenario) {
    const { id } = await createMember(server, { orgId: owner.orgId });
    await owner.http.post(`/members/${id}/deactivate`).expect(204);
    return { body: { heirId: owner.id }, params: { id } };
}

export const gdprCases: AuthorizationCases = {
    getExport: {
        async arrange({ owner }) {
            const { body } = await owner.http.post("/me/export").expect(200);
            return { privateValues: [body.latestExport.expiresAt] };
        },
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    startExport: { arrange: () => ({}), nonMember: "allowed", otherOrg: "allowed" },
    eraseMember: { arrange: arrangeErasure, nonMember: "forbidden", otherOrg: "not_found" },
    getErasure: {
        async arrange(scenario) {
            const { body, params } = await arrangeErasure(scenario);
            await scenario.owner.http.post(`/members/${params.id}/erasure`).send(body).expect(204);
            return { params };
        },
        nonMember: "forbidden",
        otherOrg: "not_found",
    },
    getRetentionPolicy: {
        async arrange({ owner: { orgId }, server }) {
            await server.context.database
                .insertInto("retentionPolicies")
                .values({ ...POLICY, orgId })
                .execute();
            return { privateValues: [String(POLICY.messageDays)] };
        },
        nonMember: "allowed",
        otherOrg: "filtered",
    },
    previewRetentionPolicy: {
        arrange: () => ({ body: POLICY }),
        nonMember: "forbidden",
        otherOrg: "allowed",
    },
    setRetentionPolicy: {
        arrange: () => ({ body: POLICY }),
        nonMember: "forbidden",
        otherOrg: "allowed",
    },
};
