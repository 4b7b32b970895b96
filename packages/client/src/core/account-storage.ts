import type { Platform } from "../platform";

import { z } from "zod";

const ACCOUNT_KEY = "account";
const INSTALLATION_KEY = "hasStoredAccount";

const tokensSchema = z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
    renewalTime: z.number(),
});

const accountSchema = z.object({
    identity: z.object({
        serverUrl: z.string(),
        userId: z.string(),
        orgId: z.string(),
        deviceId: z.string(),
    }),
    /** `null` after the session expired, when `identity` still owns the local data. */
    tokens: tokensSchema.nullable(),
    /** Grants nothing. The server's refusal of it reveals a later revocation. */
    expiredAccessToken: z.string().optional(),
});

export type StoredTokens = z.infer<typeof tokensSchema>;
export type Account = z.infer<typeof accountSchema>;

export async function loadAccount({
    preferences,
    secureStorage,
}: Platform): Promise<Account | null> {
    // The iOS keychain outlives an uninstall. Preferences and the database do not.
    if ((await preferences.getItem(INSTALLATION_KEY)) === null) return null;
    const json = await secureStorage.getItem(ACCOUNT_KEY);
    return json === null ? null : accountSchema.parse(JSON.parse(json));
}

export async function saveAccount(
    { preferences, secureStorage }: Platform,
    account: Account,
): Promise<void> {
    await secureStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    await preferences.setItem(INSTALLATION_KEY, "true");
}

/** The account goes first, because a start without an account completes an interrupted erasure. */
export async function eraseAccount({
    deviceCalendar,
    fileSystem,
    localDatabase,
    logger,
    secureStorage,
}: Platform): Promise<void> {
    await secureStorage.removeItem(ACCOUNT_KEY);
    await localDatabase.erase();
    await fileSystem.erase();
    try {
        if (await deviceCalendar.hasPermission()) await deviceCalendar.remove();
    } catch (error) {
        logger.error("Removing the device calendar failed", error);
    }
}
