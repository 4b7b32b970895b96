import type { AuthorizationRequest } from "../api";

export interface AuthorizationResult {
    callbackUrl: string;
    codeVerifier: string;
}

/** The browser step of the OIDC code flow with PKCE. */
export interface AuthSession {
    /** The address that an admin registers at the identity provider. */
    redirectUri: string;
    /** Resolves `null` if the member closes the browser. */
    authorize: (request: AuthorizationRequest) => Promise<AuthorizationResult | null>;
}
