import type { TestMember } from "../support/members.ts";
import type { Expectation, ProtectedCase, PublicCase } from "./authorization-case.ts";
import type { Operation } from "./operations.ts";

import { describe, expect, test } from "vitest";

import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";
import { authorizationCases } from "./cases/index.ts";
import { readOperations } from "./operations.ts";

interface TableRow {
    callerName: string;
    createCaller: (owner: TestMember) => Promise<TestMember> | TestMember | null;
    expected: Expectation;
}

const server = await startTestServer();
const operations = await readOperations();

function listRows(operation: Operation, testCase: ProtectedCase | PublicCase): TableRow[] {
    const anonymous = { callerName: "an anonymous caller", createCaller: () => null };
    if ("isPublic" in testCase) {
        return [{ ...anonymous, expected: "allowed" }];
    }
    return [
        { callerName: "the entitled caller", createCaller: (owner) => owner, expected: "allowed" },
        { ...anonymous, expected: "unauthenticated" },
        {
            callerName: "another org's member",
            createCaller: ({ role }) => createMember(server, { role }),
            expected: testCase.otherOrg,
        },
        {
            callerName: "a non-member",
            createCaller: ({ orgId }) => createMember(server, { orgId }),
            expected: testCase.nonMember,
        },
        {
            callerName: "an admin",
            createCaller: ({ orgId }) => createMember(server, { orgId, role: "admin" }),
            expected: testCase.admin ?? (operation.isAdminOnly ? "allowed" : testCase.nonMember),
        },
    ];
}

test("has exactly one case for each operation and socket event in openapi.json", () => {
    const operationNames = operations.map((operation) => operation.name);

    expect(Object.keys(authorizationCases).toSorted()).toEqual(operationNames.toSorted());
});

const table = operations.flatMap((operation) => {
    const testCase = authorizationCases[operation.name];
    return testCase ? [{ operation, testCase }] : [];
});

describe.each(table)("$operation.name", ({ operation, testCase }) => {
    test.each(listRows(operation, testCase))(
        "is $expected for $callerName",
        async ({ createCaller, expected }) => {
            const owner = await createMember(server, {
                role: operation.isAdminOnly ? "admin" : "member",
            });
            const { privateValues = [], ...input } = await testCase.arrange({ owner, server });
            if (expected === "filtered" && privateValues.length === 0) {
                throw new Error(`${operation.name} expects "filtered" but has no privateValues`);
            }
            const caller = await createCaller(owner);

            const { errorCode, text } = await operation.call(server, input, caller?.accessToken);

            const isSuccessExpected = expected === "allowed" || expected === "filtered";
            const disclosedValues = privateValues.filter(
                (value) => errorCode === null && text.includes(value),
            );
            expect(errorCode).toBe(isSuccessExpected ? null : expected);
            expect(disclosedValues).toEqual(expected === "allowed" ? privateValues : []);
        },
    );
});
