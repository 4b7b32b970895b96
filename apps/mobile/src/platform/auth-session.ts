import type { AuthSession } from "@kontor/client/platform";

import { AuthRequest } from "expo-auth-session";

export function createAuthSession(redirectUri: string): AuthSession {
    return {
        redirectUri,
        async authorize({ authorizationEndpoint, clientId, parameters, state }) {
            const request = new AuthRequest({
                clientId,
                extraParams: parameters,
                redirectUri,
                state,
            });
            const result = await request.promptAsync(
                { authorizationEndpoint },
                // On iOS, this leaves no provider session behind in Safari.
                { preferEphemeralSession: true },
            );
            // An error result has a URL too. The server turns it into an error code.
            return "url" in result && request.codeVerifier !== undefined
                ? { callbackUrl: result.url, codeVerifier: request.codeVerifier }
                : null;
        },
    };
}
