import { expect, test } from "vitest";

import { createOrgFixture } from "../../dev/fixtures/accounts.ts";
import { generateKey } from "../../src/crypto/aes-gcm.ts";
import { createRecordCipher } from "../../src/modules/keys/record-cipher.ts";
import { startTestServer } from "../support/test-server.ts";

const { context } = await startTestServer();

async function createOrgCipher() {
    const org = await createOrgFixture(context);
    return context.keyRing.getRecordCipher(org.id);
}

test("decrypts the text that it encrypted", async () => {
    const cipher = await createOrgCipher();

    expect(cipher.decryptText("row", cipher.encryptText("row", "Übergabe 👍"))).toBe("Übergabe 👍");
});

test("rejects a ciphertext that was copied to another row", async () => {
    const cipher = await createOrgCipher();
    const ciphertext = cipher.encryptText("first-row", "text");

    expect(() => cipher.decryptText("second-row", ciphertext)).toThrow(/unable to authenticate/);
});

test("rejects another org's ciphertext", async () => {
    const ciphertext = (await createOrgCipher()).encryptText("row", "text");
    const otherCipher = await createOrgCipher();

    expect(() => otherCipher.decryptText("row", ciphertext)).toThrow(/unable to authenticate/);
});

test("decrypts text written under an earlier key version", () => {
    const firstKey = { key: generateKey(), version: 1 };
    const ciphertext = createRecordCipher("org", [firstKey], 1, context.logger).encryptText(
        "row",
        "text",
    );

    const rotatedCipher = createRecordCipher(
        "org",
        [firstKey, { key: generateKey(), version: 2 }],
        2,
        context.logger,
    );

    expect(rotatedCipher.decryptText("row", ciphertext)).toBe("text");
});
