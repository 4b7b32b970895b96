import type { OperationInput } from "../authorization/authorization-case.ts";
import type { Operation } from "../authorization/operations.ts";

import { expect, test } from "vitest";

import { authorizationCases } from "../authorization/cases/index.ts";
import { readOperations } from "../authorization/operations.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const NESTING_DEPTH = 1000;
const URL_VALUES = [
    -1,
    2 ** 31,
    1e300,
    "a\0b",
    "x".repeat(5000),
    "0000-01-01T00:00:00Z",
    ["a", "b"],
];
const BODY_VALUES: unknown[] = [
    ...URL_VALUES,
    null,
    "",
    "\uD800",
    "0000-01-01",
    "x".repeat(300_000),
    { "\0": true },
    JSON.parse("[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH)),
];

const server = await startTestServer();

/** Returns each copy of `value` in which one node is malformed. `keys` adds absent properties. */
function listMutations(value: unknown, keys: string[] = []): unknown[] {
    if (typeof value !== "object" || value === null || value instanceof Uint8Array) {
        return BODY_VALUES;
    }
    const children: Record<string, unknown> = { ...value };
    const nestedMutations = [...new Set([...Object.keys(children), ...keys])].flatMap((key) =>
        listMutations(children[key]).map((child) =>
            Object.assign(Array.isArray(value) ? [] : {}, children, { [key]: child }),
        ),
    );
    return [...BODY_VALUES, ...nestedMutations];
}

/** Each input differs from the valid one in a single field, so that it passes the other checks. */
function listMalformedInputs(
    { bodyKeys, parameters }: Operation,
    input: OperationInput,
): OperationInput[] {
    const parameterInputs = parameters
        .filter((parameter) => parameter.in !== "header")
        .flatMap((parameter) => {
            const section = parameter.in === "path" ? "params" : "query";
            return URL_VALUES.map((value) => ({
                ...input,
                [section]: { ...input[section], [parameter.name]: value },
            }));
        });
    const bodies = input.body === undefined ? [] : listMutations(input.body, bodyKeys);
    return [...parameterInputs, ...bodies.map((body) => ({ ...input, body }))];
}

test.each(await readOperations())(
    "$name answers no malformed input with internal_error",
    async (operation) => {
        const owner = await createMember(server, {
            role: operation.isAdminOnly ? "admin" : "member",
        });
        const validInput = await authorizationCases[operation.name]?.arrange({ owner, server });

        const failedInputs: string[] = [];
        for (const input of listMalformedInputs(operation, validInput ?? {})) {
            const { errorCode } = await operation.call(server, input, owner.accessToken);
            if (errorCode === "internal_error") {
                failedInputs.push(JSON.stringify(input).slice(0, 500));
            }
        }

        expect(failedInputs).toEqual([]);
    },
);
