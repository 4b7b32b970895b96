import type { ServerContext } from "../../context.ts";
import type { RateLimit } from "../rate-limits/index.ts";

import { MINUTE_MS } from "../../clock.ts";
import {
    countAttempt,
    enforceRateLimit,
    getAttemptCount,
    resetRateLimit,
} from "../rate-limits/index.ts";

const WINDOW_MS = 15 * MINUTE_MS;

export const ACCOUNT_AND_ADDRESS_LIMIT: RateLimit = {
    name: "credentials-per-account-and-address",
    maxCount: 10,
    windowMs: WINDOW_MS,
};
export const ACCOUNT_LIMIT: RateLimit = {
    name: "credentials-per-account",
    maxCount: 50,
    windowMs: WINDOW_MS,
};

// A whole site can share one address, so reaching this limit refuses nobody. It only lowers the
// number of attempts that each account has from that address.
export const ADDRESS_LIMIT: RateLimit = {
    name: "credentials-per-address",
    maxCount: 200,
    windowMs: WINDOW_MS,
};
export const REDUCED_ATTEMPT_COUNT = 2;

interface CredentialAttempt {
    email: string;
    ipAddress: string | null;
    /** Each kind has its own counters, so a member who has used up their password attempts can reset. */
    kind: "password" | "reset-code";
}

/** Counts the attempt before `verify` runs, so that parallel requests cannot exceed a limit. */
export async function verifyThrottled(
    context: ServerContext,
    attempt: CredentialAttempt,
    verify: () => Promise<boolean>,
): Promise<boolean> {
    const keys = getCounterKeys(attempt);
    const addressFailureCount = await getAttemptCount(context, ADDRESS_LIMIT, keys.address);
    const maxCount =
        addressFailureCount < ADDRESS_LIMIT.maxCount
            ? ACCOUNT_AND_ADDRESS_LIMIT.maxCount
            : REDUCED_ATTEMPT_COUNT;
    await enforceRateLimit(
        context,
        { ...ACCOUNT_AND_ADDRESS_LIMIT, maxCount },
        keys.accountAndAddress,
    );
    await enforceRateLimit(context, ACCOUNT_LIMIT, keys.account);

    const isValid = await verify();
    await (isValid
        ? clearFailedAttempts(context, attempt)
        : countAttempt(context, ADDRESS_LIMIT, keys.address));
    return isValid;
}

export async function clearFailedAttempts(
    context: ServerContext,
    attempt: CredentialAttempt,
): Promise<void> {
    const keys = getCounterKeys(attempt);
    await resetRateLimit(context, ACCOUNT_AND_ADDRESS_LIMIT, keys.accountAndAddress);
    await resetRateLimit(context, ACCOUNT_LIMIT, keys.account);
}

function getCounterKeys({
    email,
    ipAddress,
    kind,
}: CredentialAttempt): Record<"account" | "accountAndAddress" | "address", string> {
    const account = `${kind} ${email}`;
    const address = ipAddress ?? "unknown";
    return { account, accountAndAddress: `${account} ${address}`, address };
}
