import { expect, test } from "vitest";

import {
    ACCOUNT_AND_ADDRESS_LIMIT,
    ACCOUNT_LIMIT,
    ADDRESS_LIMIT,
    REDUCED_ATTEMPT_COUNT,
} from "../../src/modules/passwords/throttling.ts";
import { countAttempt } from "../../src/modules/rate-limits/index.ts";
import { signIn } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ TRUSTED_PROXY_COUNT: "1" });

function signInFrom(ipAddress: string, credentials: { email: string; password: string }) {
    return signIn(server, credentials).set("X-Forwarded-For", ipAddress);
}

/** Sends wrong passwords in parallel and returns how many of them the server checked. */
async function sendWrongPasswords(ipAddress: string, email: string, attemptCount: number) {
    const responses = await Promise.all(
        Array.from({ length: attemptCount }, () =>
            signInFrom(ipAddress, { email, password: "wrong" }),
        ),
    );
    return responses.filter((response) => response.body.code === "invalid_credentials").length;
}

async function exhaustAddressLimit(ipAddress: string) {
    await Promise.all(
        Array.from({ length: ADDRESS_LIMIT.maxCount }, () =>
            countAttempt(server.context, ADDRESS_LIMIT, ipAddress),
        ),
    );
}

test("limits parallel attempts for one account from one address", async () => {
    const { email } = await createMember(server);

    expect(await sendWrongPasswords("192.0.2.1", email, 30)).toBe(
        ACCOUNT_AND_ADDRESS_LIMIT.maxCount,
    );
});

test("does not let one address lock an account for other addresses", async () => {
    const member = await createMember(server);
    await sendWrongPasswords("192.0.2.2", member.email, ACCOUNT_LIMIT.maxCount + 1);

    expect(await signInFrom("192.0.2.3", member)).toMatchObject({ status: 200 });
});

test("limits attempts for one account across addresses", async () => {
    const member = await createMember(server);
    for (let index = 0; index < ACCOUNT_LIMIT.maxCount; index++) {
        await sendWrongPasswords(`198.51.100.${index}`, member.email, 1);
    }

    expect(await signInFrom("192.0.2.4", member)).toMatchObject({ status: 429 });
});

test("admits a member from a shared address that has many failures", async () => {
    await exhaustAddressLimit("192.0.2.5");

    expect(await signInFrom("192.0.2.5", await createMember(server))).toMatchObject({
        status: 200,
    });
});

test("allows fewer attempts per account from an address that has many failures", async () => {
    const { email } = await createMember(server);
    await exhaustAddressLimit("192.0.2.6");

    expect(await sendWrongPasswords("192.0.2.6", email, 10)).toBe(REDUCED_ATTEMPT_COUNT);
});

test("resets the account's counters after a sign-in", async () => {
    const member = await createMember(server);
    await sendWrongPasswords("192.0.2.7", member.email, ACCOUNT_AND_ADDRESS_LIMIT.maxCount - 1);

    await signInFrom("192.0.2.7", member).expect(200);

    expect(await sendWrongPasswords("192.0.2.7", member.email, 3)).toBe(3);
});
