import type { Platform, Unsubscribe } from "../platform";
import type { SessionEndReason } from "../session";
import type { Account } from "./account-storage";

import { createPublicApi, getErrorCode } from "../api";
import { combineSubscriptions } from "../platform";

/**
 * An expired session keeps its local data, so the device asks whether it has lost access since: at
 * once, and whenever it comes online or into the foreground. The server always refuses
 * `expiredAccessToken`, and the error code is the answer.
 */
export function startRevocationChecks(
    { lifecycle, network }: Platform,
    { expiredAccessToken, identity }: Account,
    onRevocation: (reason: SessionEndReason) => void,
): Unsubscribe {
    const api = createPublicApi(identity.serverUrl);

    function checkAccess(): void {
        if (!expiredAccessToken || !network.isOnline()) return;
        const headers = { Authorization: `Bearer ${expiredAccessToken}` };
        api.getAccount({ headers }).catch((error: unknown) => {
            const code = getErrorCode(error);
            if (code === "deactivated" || code === "device_revoked") onRevocation(code);
        });
    }

    checkAccess();
    return combineSubscriptions([lifecycle.subscribe(checkAccess), network.subscribe(checkAccess)]);
}
