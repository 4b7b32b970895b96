import type { DevServer } from "../../dev/dev-server.ts";
import type { ErrorCode } from "../../src/api/api-error.ts";
import type { TestMember } from "../support/members.ts";

/** A new org for each test. */
export interface Scenario {
    /** The entitled caller: an admin for an admin operation, and otherwise a plain member. */
    owner: TestMember;
    server: DevServer;
}

/** The method and path come from openapi.json. */
export interface OperationInput {
    /** The JSON or binary request body, or the payload of a socket event. */
    body?: unknown;
    headers?: Record<string, string>;
    params?: Record<string, number | string>;
    /** Ids or text of the owner's records. They must appear in the owner's response. */
    privateValues?: string[];
    query?: Record<string, unknown>;
}

/**
 * - An error code: the call is refused with it.
 * - `filtered`: the call succeeds, and its response has none of the `privateValues`.
 * - `allowed`: the call succeeds, because it affects only the caller or is open to the org.
 */
export type Expectation = "allowed" | "filtered" | ErrorCode;

export interface ProtectedCase {
    /** Creates the owner's records and returns an input with which the owner's call succeeds. */
    arrange: (scenario: Scenario) => OperationInput | Promise<OperationInput>;
    /** For a plain member of the owner's org who has no part in the records. */
    nonMember: Expectation;
    /** For an admin of the owner's org. It defaults to `nonMember`, except in admin operations. */
    admin?: Expectation;
    /** For a member of another org, with the owner's role. */
    otherOrg: Expectation;
}

export interface PublicCase {
    /** Returns an input with which an anonymous call succeeds. */
    arrange: ProtectedCase["arrange"];
    isPublic: true;
}

/** Keyed by operationId or socket event name. */
export type AuthorizationCases = Record<string, ProtectedCase | PublicCase>;
