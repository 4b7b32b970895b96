// The baseline of the files benchmark: Express streams to and from STORAGE_DIRECTORY, durably but
// without encryption, checksums or a database.
import { createReadStream, createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import express from "express";

import { idSchema } from "../src/api/schemas.ts";
import { parseConfig } from "../src/config.ts";

const { PORT, STORAGE_DIRECTORY } = parseConfig(process.env);

function getFilePath(id: string): string {
    return path.join(STORAGE_DIRECTORY, idSchema.parse(id));
}

express()
    .put("/files/:id", async (request, response) => {
        await pipeline(request, createWriteStream(getFilePath(request.params.id), { flush: true }));
        response.status(204).end();
    })
    .get("/files/:id", (request, response) =>
        pipeline(createReadStream(getFilePath(request.params.id)), response),
    )
    .listen(PORT, "127.0.0.1");
