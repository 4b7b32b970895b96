import type { AuthorizationRequest } from "@kontor/client/api";
import type { AuthorizationResult } from "@kontor/client/platform";

import axios from "axios";

/** Lets the dev server complete the fake provider's login page for the request's `login_hint`. */
export async function authorizeAtProvider(
    request: AuthorizationRequest,
): Promise<AuthorizationResult> {
    const { origin } = new URL(request.authorizationEndpoint);
    return (await axios.post<AuthorizationResult>(`${origin}/dev/sso/authorize`, request)).data;
}
