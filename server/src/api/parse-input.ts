import type { z } from "zod";

import type { ErrorCode } from "./api-error.ts";

import { ApiError, isErrorCode } from "./api-error.ts";

// PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Options for a zod check whose failure is refused with `code` instead of `invalid_request`. */
export function refuseWith(code: ErrorCode): { error: ErrorCode } {
    return { error: code };
}

export function parseInput<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
): z.output<Schema> {
    const result = schema.safeParse(input);
    if (!result.success) {
        const descriptions = result.error.issues
            .slice(0, 5)
            .map((issue) => `${issue.path.join(".") || "payload"}: ${issue.message}`);
        const code = result.error.issues.map((issue) => issue.message).find(isErrorCode);
        throw new ApiError(code ?? "invalid_request", descriptions.join("; "));
    }
    assertStorable(result.data, "payload");
    return result.data;
}

function assertStorable(value: unknown, fieldName: string): void {
    if (typeof value === "string" && UNSTORABLE_CHARACTER.test(value)) {
        throw new ApiError("invalid_request", `${fieldName} contains NUL or a lone surrogate`);
    }
    if (typeof value === "object" && value !== null && !ArrayBuffer.isView(value)) {
        for (const [key, child] of Object.entries(value)) {
            assertStorable(child, key);
        }
    }
}
