import type { IncomingMessage } from "node:http";
import type { Socket } from "node:net";

import { once } from "node:events";
import { existsSync } from "node:fs";
import { Agent, request } from "node:http";
import { createServer } from "node:net";
import path from "node:path";

import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";

import { listenOnPort } from "../../src/http/listen.ts";
import { PART_BYTES } from "../../src/modules/files/parts.ts";
import { createChat, requestSend } from "../support/chat.ts";
import { computeSha256, putPart, startUpload, uploadFile } from "../support/files.ts";
import { createOutsideEmail, deliverMail, listMail, submitMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { generateIntegers } from "../support/random.ts";
import { startTestServer } from "../support/test-server.ts";

const SEED = 9;

// It accepts connections and never sends a greeting. keys/processes.test.ts covers the key service.
const silentRelay = createServer();
const relayPort = await listenOnPort(silentRelay, {
    host: "127.0.0.1",
    port: 0,
    variableName: "SMTP_URL",
});
const server = await startTestServer({
    LOG_LEVEL: "silent",
    SMTP_URL: `smtp://127.0.0.1:${relayPort}`,
});
afterAll(() => void silentRelay.close());

describe("a full disk", () => {
    const content = Buffer.alloc(PART_BYTES);

    /** Makes each write fail after `freeBytes`. Returns the function that ends the fault. */
    function simulateFullDisk(freeBytes = 0) {
        const writeObject = vi.spyOn(server.context.storage, "writeObject");
        writeObject.mockImplementation(async (_key, chunks) => {
            let writtenBytes = 0;
            for await (const chunk of chunks) {
                writtenBytes += chunk.length;
                if (writtenBytes > freeBytes) {
                    throw Object.assign(new Error(`No space for ${writtenBytes} bytes`), {
                        code: "ENOSPC",
                    });
                }
            }
        });
        const restoreDisk = () => writeObject.mockRestore();
        onTestFinished(restoreDisk);
        return restoreDisk;
    }

    test.each([0, ...generateIntegers({ count: 2, max: PART_BYTES - 1, seed: SEED })])(
        "refuses a part with storage_full while only %i bytes are free",
        async (freeBytes) => {
            const member = await createMember(server);
            const file = await startUpload(member, content.length);
            const restoreDisk = simulateFullDisk(freeBytes);

            const { body, status } = await putPart(member, file.id, 0, content);
            restoreDisk();

            expect([status, body.code]).toEqual([507, "storage_full"]);
            await putPart(member, file.id, 0, content).expect(204);
        },
    );

    test("leaves the connection of a refused part usable", async () => {
        const member = await createMember(server);
        const file = await startUpload(member, content.length);
        const agent = new Agent({ keepAlive: true, maxSockets: 1 });
        onTestFinished(() => agent.destroy());
        simulateFullDisk();

        // supertest would stop sending at the early response.
        const upload = request(`${server.url}/files/${file.id}/parts/0`, {
            agent,
            headers: {
                Authorization: `Bearer ${member.accessToken}`,
                "Content-SHA256": computeSha256(content),
            },
            method: "PUT",
        });
        const response: IncomingMessage = (await once(upload.end(content), "response"))[0];

        expect(response.resume().statusCode).toBe(507);
        await member.http.get("/me").agent(agent).expect(200);
    });

    test("keeps no partial object of a failed write", async () => {
        const { config, storage } = server.context;
        const objectPath = path.join(config.STORAGE_DIRECTORY, "partial");
        async function* failAfterFirstChunk() {
            yield Buffer.alloc(PART_BYTES);
            await expect.poll(() => existsSync(objectPath)).toBe(true);
            throw new Error("No space");
        }

        await expect(storage.writeObject("partial", failAfterFirstChunk())).rejects.toThrow(
            "No space",
        );

        expect(existsSync(objectPath)).toBe(false);
    });

    test("defers inbound mail with an attachment", async () => {
        const { email } = await createMember(server);
        simulateFullDisk();

        const delivery = deliverMail(server, email, {
            attachments: [{ content: "scan", filename: "a.pdf" }],
        });

        await expect(delivery).rejects.toMatchObject({ responseCode: 451 });
    });

    test("leaves chat and downloads working", async () => {
        const { anna, channelId } = await createChat(server);
        const file = await uploadFile(anna);

        simulateFullDisk();

        expect(await requestSend(anna, { channelId })).toMatchObject({ ok: true });
        await anna.http.get(`/files/${file.id}`).expect(200);
    });
});

test("keeps outgoing mail queued, and delivers mail between members, while the relay hangs", async () => {
    const member = await createMember(server);
    const relayConnection = once(silentRelay, "connection");
    await submitMail(member, { to: [{ email: createOutsideEmail() }] }).expect(204);
    const relaySocket: Socket = (await relayConnection)[0];

    await submitMail(member, { subject: "Rota", to: [{ email: member.email }] }).expect(204);
    silentRelay.close();
    relaySocket.destroy();

    expect(await listMail(member)).toMatchObject([{ subject: "Rota" }]);
    expect(
        await server.context.database.selectFrom("outgoingMail").select("id").execute(),
    ).toHaveLength(1);
});
