import type { AuthorizationRequest } from "../api";
import type { AuthorizationResult, Platform } from "../platform";

import { ApiError } from "../api";

/** Opens the identity provider's page. Closing it rejects with `sso_denied`. */
export async function requestAuthorization(
    { authSession }: Platform,
    request: AuthorizationRequest,
): Promise<AuthorizationResult> {
    const result = await authSession.authorize(request);
    if (!result) throw new ApiError("sso_denied", "The browser closed before the callback");
    return result;
}
