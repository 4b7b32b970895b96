import { z } from "zod";

import { timestampSchema } from "../../api/schemas.ts";
import { serviceUrlSchema } from "../../http/outbound.ts";
import { deviceIdentitySchema } from "../devices/index.ts";

const MAX_CALLBACK_URL_LENGTH = 8000;
const MAX_CLIENT_CREDENTIAL_LENGTH = 500;

export const providerSettingsSchema = z.object({
    issuer: serviceUrlSchema,
    clientId: z.string().trim().min(1).max(MAX_CLIENT_CREDENTIAL_LENGTH),
    clientSecret: z
        .string()
        .trim()
        .max(MAX_CLIENT_CREDENTIAL_LENGTH)
        .describe("Empty for a public client"),
});

export const authorizationRequestSchema = z
    .object({
        authorizationEndpoint: z.string().describe("Has no query string"),
        clientId: z.string(),
        state: z.string(),
        parameters: z
            .record(z.string(), z.string())
            .describe("The other query parameters, except the redirect URI and the PKCE challenge"),
    })
    .meta({ id: "AuthorizationRequest" });

export const authorizationResultSchema = z.object({
    callbackUrl: z.url().max(MAX_CALLBACK_URL_LENGTH).describe("With the code, state and issuer"),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const ssoSignInSchema = authorizationResultSchema.extend(deviceIdentitySchema.shape);

export const ssoOptionsSchema = z
    .object({ ssoEnabled: z.boolean(), createsMembers: z.boolean() })
    .partial();

export const ssoStateSchema = z
    .object({
        ssoEnabled: z.boolean(),
        provider: z
            .object({
                issuer: z.string(),
                clientId: z.string(),
                createsMembers: z.boolean(),
                testedAt: timestampSchema,
            })
            .meta({ id: "SsoProvider" })
            .nullable(),
    })
    .meta({ id: "SsoState" });

export type AuthorizationRequest = z.output<typeof authorizationRequestSchema>;
export type AuthorizationResult = z.output<typeof authorizationResultSchema>;
export type ProviderSettings = z.output<typeof providerSettingsSchema>;
export type SsoOptions = z.output<typeof ssoOptionsSchema>;
export type SsoSignIn = z.output<typeof ssoSignInSchema>;
export type SsoState = z.output<typeof ssoStateSchema>;
