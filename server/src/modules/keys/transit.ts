// A client of the Transit secrets engine of OpenBao and Vault. Every failure is an `ApiError`.
import type { ErrorCode } from "../../api/api-error.ts";
import type { ServerDependencies } from "../../context.ts";
import type { TransitKey } from "./schemas.ts";

import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { fetchOutbound } from "../../http/outbound.ts";

const TRANSIT_TIMEOUT_MS = 4000;

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
    400: "key_unusable",
    403: "key_access_denied",
    404: "key_unusable",
};

interface TransitRequest<Output> {
    body?: object;
    path: string;
    responseSchema: z.ZodType<Output>;
}

export async function encryptWithTransit(
    dependencies: ServerDependencies,
    key: TransitKey,
    plaintexts: Buffer[],
): Promise<Buffer[]> {
    const { data } = await sendRequest(dependencies, key, {
        path: getOperationPath(key, "encrypt"),
        body: { batch_input: plaintexts.map((bytes) => ({ plaintext: bytes.toString("base64") })) },
        responseSchema: createBatchSchema(z.object({ ciphertext: z.string().min(1) }), plaintexts),
    });
    return data.batch_results.map(({ ciphertext }) => Buffer.from(ciphertext));
}

export async function decryptWithTransit(
    dependencies: ServerDependencies,
    key: TransitKey,
    ciphertexts: Buffer[],
): Promise<Buffer[]> {
    const { data } = await sendRequest(dependencies, key, {
        path: getOperationPath(key, "decrypt"),
        body: { batch_input: ciphertexts.map((bytes) => ({ ciphertext: bytes.toString() })) },
        responseSchema: createBatchSchema(z.object({ plaintext: z.base64().min(1) }), ciphertexts),
    });
    return data.batch_results.map(({ plaintext }) => Buffer.from(plaintext, "base64"));
}

export async function rotateTransitKey(
    dependencies: ServerDependencies,
    key: TransitKey,
): Promise<void> {
    const path = `${key.keyRef}/rotate`;
    await sendRequest(dependencies, key, { path, responseSchema: z.unknown() });
}

export async function renewTransitToken(
    dependencies: ServerDependencies,
    key: TransitKey,
): Promise<void> {
    const path = "auth/token/renew-self";
    await sendRequest(dependencies, key, { path, responseSchema: z.unknown() });
}

function getOperationPath({ keyRef }: TransitKey, operation: "decrypt" | "encrypt"): string {
    return keyRef.replace(/keys(?=\/[^/]+$)/, operation);
}

function createBatchSchema<Result>(resultSchema: z.ZodType<Result>, inputs: Buffer[]) {
    const resultsSchema = z.array(resultSchema).length(inputs.length);
    return z.object({ data: z.object({ batch_results: resultsSchema }) });
}

async function sendRequest<Output>(
    dependencies: ServerDependencies,
    { serviceUrl, token }: TransitKey,
    { body = {}, path, responseSchema }: TransitRequest<Output>,
): Promise<Output> {
    const url = `${serviceUrl.replace(/\/$/, "")}/v1/${path}`;
    try {
        const response = await fetchOutbound(dependencies, url, {
            method: "POST",
            headers: { "Content-Type": "application/json", "X-Vault-Token": token },
            body: JSON.stringify(body),
            timeoutMs: TRANSIT_TIMEOUT_MS,
        });
        const text = await response.text();
        if (!response.ok) {
            const code = ERROR_CODE_BY_STATUS[response.status] ?? "key_service_unreachable";
            throw new ApiError(code, `POST ${url} returned status ${response.status}`);
        }
        return responseSchema.parse(response.status === 204 ? null : JSON.parse(text));
    } catch (error) {
        throw error instanceof ApiError ? error : convertRequestError(url, error);
    }
}

/** Only a network error's cause is quoted: a parse error can contain an unwrapped key. */
function convertRequestError(url: string, error: unknown): ApiError {
    if (error instanceof DOMException && error.name === "TimeoutError") {
        return new ApiError("key_service_timeout", `POST ${url} exceeded ${TRANSIT_TIMEOUT_MS} ms`);
    }
    const reason = error instanceof TypeError ? String(error.cause) : "malformed response";
    return new ApiError("key_service_unreachable", `POST ${url} failed: ${reason}`);
}
