// V8 runs a full garbage collection for each 64 MiB of unreleased buffers, which costs a transfer more
// than its encryption. Transfers therefore release each buffer after its last use.
import type { Writable } from "node:stream";

import { once } from "node:events";
import { finished } from "node:stream/promises";

/** Releasing a smaller buffer costs more than collecting it. */
const MIN_RELEASED_BYTES = 4096;

// A closed port discards what is transferred to it. Node 20 lacks `ArrayBuffer.prototype.transfer`.
const closedPort = new MessageChannel().port1;
closedPort.close();

/**
 * Frees the memory of `chunk`, which becomes empty. Nothing may use it afterwards, including a
 * pending write. A view of a part of a buffer is left to the garbage collector.
 */
export function releaseBuffer({ buffer, length }: Uint8Array): void {
    if (
        length >= MIN_RELEASED_BYTES &&
        length === buffer.byteLength &&
        buffer instanceof ArrayBuffer
    ) {
        closedPort.postMessage(null, [buffer]);
    }
}

/** Releases each chunk of `source` when the consumer requests the next one. */
export async function* releaseAfterUse(
    source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
    for await (const chunk of source) {
        yield chunk;
        releaseBuffer(chunk);
    }
}

/** Like `pipeline`, and releases each chunk of `source` when `destination` has written it. */
export async function pipeAndRelease(
    source: AsyncIterable<Uint8Array>,
    destination: Writable,
): Promise<void> {
    const completion = finished(destination);

    async function writeChunks(): Promise<void> {
        for await (const chunk of source) {
            const hasCapacity = destination.write(chunk, (error) => {
                if (!error) {
                    releaseBuffer(chunk);
                }
            });
            if (!hasCapacity) {
                await Promise.race([once(destination, "drain"), completion]);
            }
        }
        destination.end();
    }

    try {
        await Promise.all([writeChunks(), completion]);
    } catch (error) {
        destination.destroy();
        throw error;
    }
}
