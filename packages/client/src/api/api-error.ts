import { AxiosError, isAxiosError } from "axios";
import { z } from "zod";

import { ErrorCode } from "./generated/endpoints";

/** The server's codes, plus those of failures in which the server sent none. */
export type ClientErrorCode =
    | ErrorCode
    | "app_outdated"
    | "device_not_accepted"
    | "group_broken"
    | "network_error"
    | "photo_undecodable"
    | "timeout"
    | "unexpected_error";

/** The one error that HTTP requests and socket requests reject with. */
export class ApiError extends Error {
    override readonly name = "ApiError";
    readonly code: ClientErrorCode;

    constructor(code: ClientErrorCode, message = `Request failed with code ${code}`) {
        super(message);
        this.code = code;
    }
}

const errorBodySchema = z.object({ code: z.enum(ErrorCode), message: z.string() });

export function getErrorCode(error: unknown): ClientErrorCode {
    return error instanceof ApiError ? error.code : "unexpected_error";
}

/** The axios error is not kept as `cause`, because it holds the bearer token and request body. */
export function convertAxiosError(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    const body = errorBodySchema.safeParse(error.response?.data);
    if (body.success) return new ApiError(body.data.code, body.data.message);
    // A response without an error body comes from a proxy or a captive portal.
    const code = error.code === AxiosError.ECONNABORTED ? "timeout" : "network_error";
    return new ApiError(code, error.message);
}
