import type { Config } from "../config.ts";

import { z } from "zod";

import { ApiError } from "../api/api-error.ts";

const MAX_SERVICE_URL_LENGTH = 500;

export type Fetch = (url: URL, init: RequestInit) => Promise<Response>;

interface OutboundRequest extends Pick<RequestInit, "body" | "headers" | "method"> {
    /** Covers the response body too. */
    timeoutMs: number;
}

/** The base address of a service that an org admin enters: no credentials, query or fragment. */
export const serviceUrlSchema = z
    .string()
    .trim()
    .max(MAX_SERVICE_URL_LENGTH)
    .regex(/^https?:\/\/[^\s#?@]+$/)
    .refine((url) => URL.canParse(url));

/** Sends a request to an address that an org admin entered, or that such a service named. */
export async function fetchOutbound(
    dependencies: { config: Config; fetch: Fetch },
    url: string,
    request: OutboundRequest,
): Promise<Response> {
    const { origin } = new URL(url);
    if (!dependencies.config.OUTBOUND_ALLOWED_ORIGINS.includes(origin)) {
        throw new ApiError("origin_not_allowed", `OUTBOUND_ALLOWED_ORIGINS lacks origin ${origin}`);
    }
    return fetchWithTimeout(dependencies, url, request);
}

/** Rejects on a redirect, because its target is not an address that the operator configured. */
export function fetchWithTimeout(
    { fetch }: { fetch: Fetch },
    url: string,
    { body, headers, method, timeoutMs }: OutboundRequest,
): Promise<Response> {
    const signal = AbortSignal.timeout(timeoutMs);
    return fetch(new URL(url), { body, headers, method, redirect: "error", signal });
}
