import { expect, test } from "vitest";

import { UNIDENTIFIED_ENTRY_LIMIT } from "../../src/modules/audit/failed-sign-ins.ts";
import { ACCOUNT_AND_ADDRESS_LIMIT } from "../../src/modules/passwords/throttling.ts";
import { listAuditActions, signIn } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { authorizeSignIn, createSsoOrg, sendCallback, signInWithSso } from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "error" });

async function countEntries(orgId: string, action: string): Promise<number> {
    return (await listAuditActions(server, orgId)).filter((entry) => entry === action).length;
}

function sendWrongPasswords(attemptCount: number, getEmail: (index: number) => string) {
    return Promise.all(
        Array.from({ length: attemptCount }, (_, index) =>
            signIn(server, { email: getEmail(index), password: "wrong" }),
        ),
    );
}

test("records the throttled attempts for one account once", async () => {
    const { email, orgId } = await createMember(server);

    await sendWrongPasswords(ACCOUNT_AND_ADDRESS_LIMIT.maxCount + 5, () => email);

    expect(await countEntries(orgId, "auth.sign_in_throttled")).toBe(1);
});

test("records attempts for unknown addresses up to the org's limit", async () => {
    const { email, orgId } = await createMember(server);
    const { maxCount } = UNIDENTIFIED_ENTRY_LIMIT;

    await sendWrongPasswords(maxCount + 3, (index) => `unknown-${index}.${email}`);

    expect(await countEntries(orgId, "auth.sign_in_unidentified")).toBe(maxCount);
});

test("records a failed exchange with the identity provider", async () => {
    const { member } = await createSsoOrg(server);
    const result = await authorizeSignIn(server, member.email);

    await sendCallback(server, { ...result, codeVerifier: "x".repeat(43) }).expect(424);

    expect(await countEntries(member.orgId, "auth.sign_in_unidentified")).toBe(1);
});

test("records a provider's identity that is no member", async () => {
    const { member } = await createSsoOrg(server);

    await signInWithSso(server, `unknown.${member.email}`);

    expect(await countEntries(member.orgId, "auth.sign_in_unidentified")).toBe(1);
});
