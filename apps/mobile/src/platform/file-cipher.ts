/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types the result of `import` as the base class. */
import type { FileCipher } from "@kontor/client/platform";

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

export const fileCipher: FileCipher = {
    async encryptSegment(keyBytes, plaintext, additionalData) {
        const key = await AESEncryptionKey.import(keyBytes);
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined();
    },
    async decryptSegment(keyBytes, sealedSegment, additionalData) {
        const key = await AESEncryptionKey.import(keyBytes);
        return aesDecryptAsync(AESSealedData.fromCombined(sealedSegment), key, { additionalData });
    },
};
