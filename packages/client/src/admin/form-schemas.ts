import { z } from "zod";

import { ConnectOrgKeyBody, StartSsoTestBody } from "../schemas";

const trimmedText = z.string().trim();

/** An address without a scheme is taken as HTTPS. */
const serviceUrlSchema = trimmedText
    .min(1)
    .transform((text) => (text.includes("://") ? text : `https://${text}`))
    .pipe(ConnectOrgKeyBody.shape.serviceUrl);

export const keyTokenFormSchema = z.object({
    serviceUrl: serviceUrlSchema,
    token: trimmedText.pipe(ConnectOrgKeyBody.shape.token),
});

export const keyFormSchema = keyTokenFormSchema.extend({
    // A bare name refers to the default mount.
    keyRef: trimmedText
        .min(1)
        .transform((text) => (text.includes("/") ? text : `transit/keys/${text}`))
        .pipe(ConnectOrgKeyBody.shape.keyRef),
});

export const ssoFormSchema = z.object({
    issuer: serviceUrlSchema,
    clientId: trimmedText.pipe(StartSsoTestBody.shape.clientId),
    clientSecret: trimmedText.pipe(StartSsoTestBody.shape.clientSecret),
});
