import { webCryptoFileCipher } from "@kontor/testing/web-crypto-file-cipher";

import { fileCipher } from "./file-cipher";

// expo-crypto's own web implementation stands in for its native module.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
    jest.requireActual<object>("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ADDITIONAL_DATA = Uint8Array.of(9);

it("writes the segment format of the test platform", async () => {
    const segment = await fileCipher.encryptSegment(KEY, PLAINTEXT, ADDITIONAL_DATA);

    expect(await webCryptoFileCipher.decryptSegment(KEY, segment, ADDITIONAL_DATA)).toEqual(
        PLAINTEXT,
    );
});

it("reads the segment format of the test platform", async () => {
    const segment = await webCryptoFileCipher.encryptSegment(KEY, PLAINTEXT, ADDITIONAL_DATA);

    expect(await fileCipher.decryptSegment(KEY, segment, ADDITIONAL_DATA)).toEqual(PLAINTEXT);
});
