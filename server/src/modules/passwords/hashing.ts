import { hash, verify } from "@node-rs/argon2";

// The library's default algorithm is Argon2id. memoryCost is in KiB.
const HASH_COST = { memoryCost: 19_456, parallelism: 1, timeCost: 2 };

export function hashPassword(password: string): Promise<string> {
    return hash(password, HASH_COST);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal who has an account. */
export async function verifyPassword(
    passwordHash: string | null,
    password: string,
): Promise<boolean> {
    if (passwordHash === null) {
        await hashPassword(password);
        return false;
    }
    return verify(passwordHash, password);
}
