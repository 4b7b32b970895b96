import supertest from "supertest";
import { afterAll, expect, test } from "vitest";

import { dropDatabase, generateTestDatabaseUrl } from "../../dev/databases.ts";
import {
    readManifest,
    readRecordedResponses,
    startUpgradedServer,
} from "../../dev/upgrade/upgraded-server.ts";
import { runCommand } from "../../src/cli/run-command.ts";
import { signIn } from "../support/accounts.ts";
import { computeSha256 } from "../support/files.ts";
import { waitForRelayedMail } from "../support/mail.ts";

const databaseUrl = generateTestDatabaseUrl();
const server = await startUpgradedServer({
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
});
afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
});

const { fileHashes, masterKey, member } = await readManifest();
const { accessToken } = (await signIn(server, member).expect(200)).body;
const http = supertest.agent(server.url).auth(accessToken, { type: "bearer" });

test.each(Object.entries(await readRecordedResponses()))(
    "answers %s as the released version did",
    async (path, expectedBody) => {
        expect((await http.get(path)).body).toMatchObject(expectedBody);
    },
);

test.each(Object.entries(fileHashes))("opens file %s", async (fileId, expectedHash) => {
    const { body } = await http.get(`/files/${fileId}`).responseType("blob").expect(200);

    expect(computeSha256(body)).toBe(expectedHash);
});

test.each([
    ["a shared file", "/search/drive?query=draft", { name: "Budget review draft.pptx" }],
    ["a shared folder", "/search/drive?query=staff", { name: "Staff notices" }],
    ["a file in a shared folder", "/search/drive?query=fire", { name: "Fire safety.pdf" }],
    ["an assigned task", "/tasks?filter=mine&query=infusion", { title: "Order infusion pumps" }],
    ["a task by its status", "/tasks?status=todo&query=summer", { title: "Plan the summer party" }],
])("finds %s", async (_, path, expectedItem) => {
    expect((await http.get(path)).body.items).toMatchObject([expectedItem]);
});

test("verifies and continues the audit chain of each org", async () => {
    const output = await runCommand(["verify-audit"], {
        DATABASE_URL: databaseUrl,
        MASTER_KEY: masterKey,
        PUBLIC_URL: server.url,
    });

    expect(output.match(/intact/g)).toHaveLength(3);
});

test("relays the mail that was queued", async () => {
    const mail = await waitForRelayedMail(server, "waiting@outside.example");

    expect(mail.text).toContain("queued text");
});
