import type { ObjectStorage } from "./object-storage.ts";

import assert from "node:assert";

import { S3 } from "@aws-sdk/client-s3";

import { releaseBuffer } from "./release-buffers.ts";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 120_000;

interface S3Options {
    accessKeyId: string;
    bucket: string;
    endpoint: string;
    region: string;
    secretAccessKey: string;
}

export function createS3Storage({
    bucket,
    endpoint,
    region,
    ...credentials
}: S3Options): ObjectStorage {
    // With explicit credentials, region and defaults mode, the SDK never queries instance metadata.
    const client = new S3({
        credentials,
        defaultsMode: "standard",
        endpoint,
        forcePathStyle: true,
        region,
        // Many S3-compatible services lack the newer checksums. AES-GCM detects damage.
        requestChecksumCalculation: "WHEN_REQUIRED",
        requestHandler: {
            connectionTimeout: CONNECTION_TIMEOUT_MS,
            socketTimeout: SOCKET_TIMEOUT_MS,
        },
        responseChecksumValidation: "WHEN_REQUIRED",
    });
    return {
        async writeObject(key, content) {
            // An object is one upload part. The SDK can sign and retry only a buffered body.
            // `buffer` of node:stream/consumers copies it several times, through a Blob.
            const chunks: Uint8Array[] = [];
            for await (const chunk of content) {
                chunks.push(chunk);
            }
            const body = Buffer.concat(chunks);
            chunks.forEach(releaseBuffer);
            await client.putObject({ Body: body, Bucket: bucket, Key: key });
        },
        async *readObject(key, { end, start }) {
            const { Body } = await client.getObject({
                Bucket: bucket,
                Key: key,
                Range: `bytes=${start}-${end}`,
            });
            assert(Body, `The response for key ${key} has no body`);
            yield* Body.transformToWebStream();
        },
        async deleteObject(key) {
            await client.deleteObject({ Bucket: bucket, Key: key });
        },
    };
}
