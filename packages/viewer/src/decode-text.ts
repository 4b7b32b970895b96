/** Unlike `TextDecoder`, `FileReader` follows a UTF-16 byte order mark. Its default is UTF-8. */
export function decodeText(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.addEventListener("load", () => resolve(reader.result as string));
        reader.addEventListener("error", () =>
            reject(new Error(`Decoding ${bytes.length} bytes failed`, { cause: reader.error })),
        );
        reader.readAsText(new Blob([bytes]));
    });
}
