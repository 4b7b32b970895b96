import type { ErrorRequestHandler, Request, Response } from "express";
import type { Configuration, InteractionResults } from "oidc-provider";

import type { ProviderState } from "./identity-provider.ts";

import express, { Router } from "express";
import Provider from "oidc-provider";
import { z } from "zod";

import { generateToken } from "../../src/crypto/tokens.ts";
import { PROVIDER_PASSWORD, PROVIDER_SETTINGS, REDIRECT_URI } from "./identity-provider.ts";
import { renderErrorPage, renderLoginPage } from "./login-page.ts";

const LIFETIME_SECONDS = 3600;

const loginFormSchema = z.object({
    cancel: z.string().optional(),
    email: z.string().trim().toLowerCase(),
    password: z.string(),
});

export function createProviderRouter(state: ProviderState, browserUrl: string): Router {
    const { issuer } = PROVIDER_SETTINGS;
    const provider = new Provider(issuer, createConfiguration(state, browserUrl));
    // The library derives endpoints from the request, which always arrives on the loopback address.
    provider.use(async (context, next) => {
        await next();
        if (context.path === "/.well-known/openid-configuration") {
            context.body = {
                ...z.looseObject({}).parse(context.body),
                authorization_endpoint: `${browserUrl}/auth`,
                jwks_uri: `${issuer}/jwks`,
                token_endpoint: `${issuer}/token`,
                userinfo_endpoint: `${issuer}/me`,
            };
        }
    });

    async function showLoginForm(request: Request, response: Response): Promise<void> {
        const { params } = await provider.interactionDetails(request, response);
        const email = z.string().catch("").parse(params.login_hint);
        response.send(renderLoginPage({ email, hasError: false, password: PROVIDER_PASSWORD }));
    }

    async function submitLoginForm(request: Request, response: Response): Promise<void> {
        const { cancel, email, password } = loginFormSchema.parse(request.body);
        if (cancel !== undefined) {
            await provider.interactionFinished(request, response, { error: "access_denied" });
        } else if (password === PROVIDER_PASSWORD) {
            await provider.interactionFinished(
                request,
                response,
                await grantAccess(provider, email),
            );
        } else {
            response.send(renderLoginPage({ email, hasError: true, password: PROVIDER_PASSWORD }));
        }
    }

    const showError: ErrorRequestHandler = (error, _request, response, _next) => {
        response.status(400).send(renderErrorPage(String(error)));
    };

    return Router()
        .get("/login/:uid", showLoginForm)
        .post("/login/:uid", express.urlencoded(), submitLoginForm)
        .use(provider.callback())
        .use(showError);
}

function createConfiguration(
    { claimsByLogin, signingKey }: ProviderState,
    browserUrl: string,
): Configuration {
    return {
        claims: { email: ["email", "email_verified"], profile: ["name"] },
        clients: [
            {
                application_type: "native",
                client_id: PROVIDER_SETTINGS.clientId,
                client_secret: PROVIDER_SETTINGS.clientSecret,
                id_token_signed_response_alg: "ES256",
                // The loopback addresses are the browser preview's, and match on every port.
                redirect_uris: [
                    REDIRECT_URI,
                    "http://127.0.0.1/sso-callback",
                    "http://localhost/sso-callback",
                ],
                token_endpoint_auth_method: "client_secret_post",
            },
        ],
        cookies: { keys: [generateToken()] },
        features: { devInteractions: { enabled: false } },
        findAccount: (_context, login) => ({
            accountId: login,
            claims: () => ({ ...createClaims(login), ...claimsByLogin.get(login), sub: login }),
        }),
        interactions: { url: (_context, { uid }) => `${browserUrl}/login/${uid}` },
        jwks: { keys: [signingKey.export({ format: "jwk" })] },
        pkce: { required: () => true },
        renderError(context, { error, error_description = error }) {
            context.type = "html";
            context.body = renderErrorPage(error_description);
        },
        ttl: Object.fromEntries(
            ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map((model) => [
                model,
                LIFETIME_SECONDS,
            ]),
        ),
    };
}

/** `lena.vogt@…` gets the name `Lena Vogt`. */
function createClaims(email: string): object {
    const words = email.replace(/@.*/, "").split(".");
    const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(" ");
    return { email, email_verified: true, name };
}

async function grantAccess(provider: Provider, accountId: string): Promise<InteractionResults> {
    const grant = new provider.Grant({ accountId, clientId: PROVIDER_SETTINGS.clientId });
    grant.addOIDCScope("openid email profile");
    return { consent: { grantId: await grant.save() }, login: { accountId } };
}
