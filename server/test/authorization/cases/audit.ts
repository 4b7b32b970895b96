import type { AuthorizationCases, OperationInput, Scenario } from "../authorization-case.ts";

async function arrangeEntry({ owner }: Scenario): Promise<OperationInput> {
    await owner.http.patch("/me").send({ displayName: "Anna Lindqvist" }).expect(200);
    return { privateValues: [owner.id] };
}

export const auditCases: AuthorizationCases = {
    listAuditEntries: { arrange: arrangeEntry, nonMember: "forbidden", otherOrg: "filtered" },
    exportAuditLog: { arrange: arrangeEntry, nonMember: "forbidden", otherOrg: "filtered" },
    verifyAuditLog: {
        async arrange(scenario) {
            await arrangeEntry(scenario);
            return { privateValues: ['"intactCount":1'] };
        },
        nonMember: "forbidden",
        otherOrg: "filtered",
    },
};
