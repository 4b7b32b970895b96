import { analyse } from "chardet";

/** chardet takes about a second for each megabyte. */
const SAMPLE_BYTES = 32_768;
const MAX_ASCII_BYTE = 0x7f;
/** chardet rates UTF-8 with few damaged bytes at 25 or more, and can still rate a code page higher. */
const MIN_UTF8_CONFIDENCE = 25;
/** In a short text, chardet mistakes an accent for a character of an East Asian code page. */
const EUROPEAN_CODE_PAGE = /^(ISO-8859|KOI8|windows)-/;
/** For a text without words of any language that chardet knows. */
const DEFAULT_CODE_PAGE = "windows-1252";

/** Unlike `TextDecoder`, `FileReader` lets a byte order mark override the encoding. */
export function decodeText(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.addEventListener("load", () => resolve(reader.result as string));
        reader.addEventListener("error", () =>
            reject(new Error(`Decoding ${bytes.length} bytes failed`, { cause: reader.error })),
        );
        reader.readAsText(new Blob([bytes]), detectEncoding(bytes));
    });
}

function detectEncoding(bytes: Uint8Array): string {
    const sampleCenter = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
    const sampleStart = Math.max(sampleCenter - SAMPLE_BYTES / 2, 0);
    const matches = analyse(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES));
    const match =
        matches.find(
            ({ confidence, name }) => name === "UTF-8" && confidence >= MIN_UTF8_CONFIDENCE,
        ) ?? matches.find(({ name }) => EUROPEAN_CODE_PAGE.test(name));
    return match?.name ?? DEFAULT_CODE_PAGE;
}
