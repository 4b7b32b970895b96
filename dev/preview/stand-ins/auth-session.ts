// expo-auth-session opens a popup in a browser, so the phone's adapter runs with another address.
import { createAuthSession } from "@kontor/mobile/src/platform/auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";

export const authSession = createAuthSession(`${location.origin}/sso-callback`);

/** In the popup, hands the callback to the tab that opened it and returns true. */
export function forwardAuthCallback(): boolean {
    return maybeCompleteAuthSession().type === "success";
}
