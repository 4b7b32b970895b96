import type { TestMember } from "../support/members.ts";

import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";
import { promisify } from "node:util";

import supertest from "supertest";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { getStorageDirectory } from "../../dev/config.ts";
import {
    dropDatabase,
    ensureDatabaseExists,
    generateTestDatabaseUrl,
} from "../../dev/databases.ts";
import { startDevServer } from "../../dev/dev-server.ts";
import { runCommand } from "../../src/cli/run-command.ts";
import { PART_BYTES } from "../../src/modules/files/parts.ts";
import { createChat, listMessages, sendMessage } from "../support/chat.ts";
import { addFile, listNames } from "../support/drive.ts";
import { computeSha256, uploadFile } from "../support/files.ts";
import { getNewestMail, receiveMail } from "../support/mail.ts";
import { addDevice, createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Follows docs/how-to/back-up-and-restore.md, and returns the settings of the restored copy. */
async function restoreBackup() {
    const { DATABASE_URL, MASTER_KEY, PUBLIC_URL, STORAGE_DIRECTORY } = server.context.config;
    const databaseUrl = generateTestDatabaseUrl();
    await ensureDatabaseExists(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const { stdout: dump } = await promisify(execFile)(
        "pg_dump",
        ["--format=custom", DATABASE_URL],
        {
            encoding: "buffer",
            maxBuffer: Infinity,
        },
    );
    await cp(STORAGE_DIRECTORY, getStorageDirectory(databaseUrl), { recursive: true });
    const restore = promisify(execFile)("pg_restore", [
        "--single-transaction",
        "--no-owner",
        `--dbname=${databaseUrl}`,
    ]);
    restore.child.stdin?.end(dump);
    await restore;
    return {
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        MASTER_KEY: MASTER_KEY.toString("base64"),
        PORT: "0",
        PUBLIC_URL,
    };
}

async function startRestoredServer(lostChanges: "no" | "yes") {
    const environment = await restoreBackup();
    await runCommand(["confirm-restore", "--lost-changes", lostChanges], environment);
    const restoredServer = await startDevServer(environment);
    onTestFinished(restoredServer.stop);
    return restoredServer;
}

// The storage directory exists from the first upload on.
beforeAll(async () => {
    await uploadFile(await createMember(server));
});

test("refuses to serve a restored database before the operator confirms it", async () => {
    await expect(startDevServer(await restoreBackup())).rejects.toThrow("confirm-restore");
});

test("opens every message, file and mail after a restore, but only after a new sign-in", async () => {
    const { anna, channelId } = await createChat(server);
    const content = randomBytes(PART_BYTES + 1);
    const file = await uploadFile(anna, content);
    await sendMessage(anna, { attachments: [{ ...file, thumbnail: null }], channelId });
    const { downloadPath } = await addFile(anna, "Report.pdf", null, "report");
    const mail = await receiveMail(server, anna, {
        attachments: [{ content: "scan", filename: "a.pdf" }],
    });

    const restoredServer = await startRestoredServer("yes");

    const oldDevice = supertest
        .agent(restoredServer.url)
        .auth(anna.accessToken, { type: "bearer" });
    const newDevice = await addDevice(restoredServer, anna);
    const downloadFile = async (path: string): Promise<Buffer> =>
        (await newDevice.http.get(path)).body;
    expect((await oldDevice.get("/me")).body.code).toBe("session_expired");
    expect(await listMessages(newDevice, channelId)).toEqual(await listMessages(anna, channelId));
    expect(await listNames(newDevice)).toEqual(["Report.pdf"]);
    expect(await getNewestMail(newDevice)).toEqual(mail);
    expect(computeSha256(await downloadFile(`/files/${file.id}`))).toBe(computeSha256(content));
    expect(String(await downloadFile(downloadPath))).toBe("report");
    expect(String(await downloadFile(`/files/${String(mail.attachments[0]?.id)}`))).toBe("scan");
});

test("keeps devices signed in after a restore that lost no changes", async () => {
    const { accessToken } = await createMember(server);

    const { url } = await startRestoredServer("no");

    await supertest(url).get("/me").auth(accessToken, { type: "bearer" }).expect(200);
});

describe("a sign-in with a deviceId that the database lacks", () => {
    async function signInDevice({ email, password }: TestMember, device: object): Promise<string> {
        const body = { ...device, deviceName: "Phone", email, password };
        return (await supertest(server.url).post("/auth/login").send(body).expect(200)).body
            .deviceId;
    }

    test("registers the device again for its owner", async () => {
        const member = await createMember(server);
        const deviceId = randomUUID();

        expect(await signInDevice(member, { deviceId, deviceOwnerId: member.id })).toBe(deviceId);
    });

    test("gives another member a new device", async () => {
        const device = { deviceId: randomUUID(), deviceOwnerId: randomUUID() };

        expect(await signInDevice(await createMember(server), device)).not.toBe(device.deviceId);
    });
});
