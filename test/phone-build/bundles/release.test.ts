import { describe, expect, test } from "vitest";

import accounts from "../../../dev/accounts.json" with { type: "json" };
import { readBundle } from "./read-bundle";

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BUNDLE_BYTES = 9_000_000;

describe.for(["android", "ios"] as const)("the %s bundle", (platform) => {
    const { bytecode, sourcePaths } = readBundle(platform);

    test("is Hermes bytecode", () => {
        expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
    });

    test("is smaller than 9 MB", () => {
        expect(bytecode.length).toBeLessThan(MAX_BUNDLE_BYTES);
    });

    test("contains the native adapters", () => {
        expect(sourcePaths).toContain("/apps/mobile/src/platform/native-platform.ts");
    });

    test("contains no module of dev/ or server/", () => {
        expect(sourcePaths.filter((sourcePath) => /^\/(dev|server)\//.test(sourcePath))).toEqual(
            [],
        );
    });

    test("contains no test login", () => {
        const credentials = accounts.flatMap(({ email, password }) => [email, password]);

        expect(credentials.filter((credential) => bytecode.includes(credential))).toEqual([]);
    });
});
