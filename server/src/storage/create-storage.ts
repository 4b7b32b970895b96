import type { Config } from "../config.ts";
import type { ObjectStorage } from "./object-storage.ts";

import { OperatorError } from "../operator-error.ts";
import { createDirectoryStorage } from "./directory-storage.ts";

export async function createStorage({
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    STORAGE_DIRECTORY: rootDirectory,
}: Config): Promise<ObjectStorage> {
    if (accessKeyId && bucket && endpoint && secretAccessKey) {
        // The AWS SDK takes 6 MB of heap, which a process without S3 saves.
        const { createS3Storage } = await import("./s3-storage.ts");
        return createS3Storage({ accessKeyId, bucket, endpoint, region, secretAccessKey });
    }
    if (accessKeyId ?? bucket ?? endpoint ?? secretAccessKey) {
        throw new OperatorError(
            "Set all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, " +
                "or none of them to use STORAGE_DIRECTORY.",
        );
    }
    return createDirectoryStorage(rootDirectory);
}
