import { once } from "node:events";
import { Readable, Writable } from "node:stream";

import { describe, expect, test } from "vitest";

import {
    pipeAndRelease,
    releaseAfterUse,
    releaseBuffer,
} from "../../src/storage/release-buffers.ts";

const CHUNK_BYTES = 65_536;

/** A stream that emits `written` with the callback of each write, and waits for its call. */
function createManualDestination(): Writable {
    return new Writable({
        highWaterMark: CHUNK_BYTES,
        write(_chunk, _encoding, callback) {
            this.emit("written", callback);
        },
    });
}

describe("releaseBuffer", () => {
    test("empties a whole buffer", () => {
        const chunk = Buffer.alloc(CHUNK_BYTES);

        releaseBuffer(chunk);

        expect(chunk.length).toBe(0);
    });

    test("keeps the buffer behind a partial view", () => {
        const chunk = Buffer.alloc(CHUNK_BYTES);

        releaseBuffer(chunk.subarray(1));

        expect(chunk.length).toBe(CHUNK_BYTES);
    });
});

describe("releaseAfterUse", () => {
    test("releases a chunk only when the next one is requested", async () => {
        const chunks = [Buffer.alloc(CHUNK_BYTES), Buffer.alloc(CHUNK_BYTES)];
        const iterator = releaseAfterUse(Readable.from(chunks));

        await iterator.next();
        await iterator.next();

        expect(chunks.map((chunk) => chunk.length)).toEqual([0, CHUNK_BYTES]);
    });
});

describe("pipeAndRelease", () => {
    test("releases a chunk only when its write has completed", async () => {
        const chunk = Buffer.alloc(CHUNK_BYTES);
        const destination = createManualDestination();
        const transfer = pipeAndRelease(Readable.from([chunk]), destination);
        const [completeWrite] = await once(destination, "written");
        const lengthDuringWrite = chunk.length;

        completeWrite();
        await transfer;

        expect([lengthDuringWrite, chunk.length]).toEqual([CHUNK_BYTES, 0]);
    });

    test("closes the source when the destination closes during a write", async () => {
        const source = Readable.from([Buffer.alloc(CHUNK_BYTES), Buffer.alloc(CHUNK_BYTES)]);
        const destination = createManualDestination().on("written", () => destination.destroy());

        const transfer = pipeAndRelease(source, destination);

        await expect(transfer).rejects.toMatchObject({ code: "ERR_STREAM_PREMATURE_CLOSE" });
        await expect.poll(() => source.destroyed).toBe(true);
    });

    test("destroys the destination and rejects with the error of the source", async () => {
        const error = new Error("The read failed");
        const source = new Readable({ read: () => source.destroy(error) });
        const destination = createManualDestination();

        await expect(pipeAndRelease(source, destination)).rejects.toBe(error);

        expect(destination.destroyed).toBe(true);
    });
});
