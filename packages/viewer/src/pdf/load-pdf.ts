import type { PDFDocumentProxy } from "pdfjs-dist";

import type { FileSource } from "../file-source";

import { toByteArray } from "base64-js";
import {
    getDocument,
    GlobalWorkerOptions,
    PasswordResponses,
    PDFDataRangeTransport,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { receiveMessage, sendMessage } from "../bridge";

/** Defined by build.ts. */
declare const PDF_WORKER_SOURCE: string;

/** To open a file with a flat page tree, PDF.js reads one range for every page. */
const MIN_RANGE_BYTES = 16 * 1024;

/** Supplies character maps, fonts and image decoders from the data blocks that build.ts writes. */
class EmbeddedDataFactory {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        const dataBlock = document.getElementById(filename);
        return dataBlock
            ? Promise.resolve(toByteArray(dataBlock.textContent))
            : Promise.reject(new Error(`No data block has filename ${filename}`));
    }
}

/** Reads only the byte ranges that PDF.js asks for. */
export function loadPdf(source: FileSource): Promise<PDFDocumentProxy> {
    const workerBlob = new Blob([PDF_WORKER_SOURCE], { type: "text/javascript" });
    GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerBlob));

    const range = new PDFDataRangeTransport(source.sizeBytes, null);
    range.requestDataRange = (start, end) => {
        void source.readBytes(start, end).then((bytes) => range.onDataRange(start, bytes));
    };
    const task = getDocument({
        BinaryDataFactory: EmbeddedDataFactory,
        disableAutoFetch: true,
        disableStream: true,
        range,
        rangeChunkSize: MIN_RANGE_BYTES,
    });
    task.onPassword = async (submitPassword: (password: string) => void, reason: number) => {
        const isRetry = reason === PasswordResponses.INCORRECT_PASSWORD;
        sendMessage({ type: "passwordRequired", isRetry });
        submitPassword((await receiveMessage("password")).password);
    };
    return task.promise;
}
