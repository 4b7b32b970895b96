import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import path from "node:path";
import { promisify } from "node:util";

import { startServer } from "@kontor/testing/server";
import { waitUntil } from "@kontor/testing/wait-until";
import { afterAll, expect, it } from "vitest";

import { createChannel, getChat, readBodies, sendMessage } from "../../test/chat";
import {
    addMember,
    createEncryptedChannel,
    createEncryptedChat,
    signInMlsDevice,
    syncDevice,
} from "../../test/e2e";
import { writeDraft } from "../chat/storage/drafts";

const runProgram = promisify(execFile);
const SETTINGS = {
    MASTER_KEY: randomBytes(32).toString("base64"),
    PUBLIC_URL: "https://kontor.example",
};

const server = await startServer(SETTINGS);
afterAll(server.stop);

async function dumpDatabase(): Promise<Buffer> {
    const options = { encoding: "buffer", maxBuffer: Infinity } as const;
    return (await runProgram("pg_dump", ["--format=custom", server.databaseUrl], options)).stdout;
}

/** With `lostChanges` no, the server knows as little as after the restore of a disk snapshot. */
function restoreDatabase(dump: Buffer, lostChanges: "no" | "yes"): Promise<void> {
    const { databaseUrl } = server;
    return server.restart("SIGKILL", async () => {
        const sql = "DROP SCHEMA public, pgboss CASCADE; CREATE SCHEMA public";
        await runProgram("psql", [`--command=${sql}`, databaseUrl]);
        const restore = runProgram("pg_restore", [
            "--single-transaction",
            `--dbname=${databaseUrl}`,
        ]);
        restore.child.stdin?.end(dump);
        await restore;
        await runProgram(
            process.execPath,
            ["--import=tsx", "src/cli/main.ts", "confirm-restore", `--lost-changes=${lostChanges}`],
            {
                cwd: path.join(import.meta.dirname, "../../../../server"),
                env: { ...process.env, ...SETTINGS, DATABASE_URL: databaseUrl },
            },
        );
    });
}

async function sendToAll(devices: [TestClient, ...TestClient[]], channelId: string, body: string) {
    await sendMessage(devices[0], { body, channelId });
    await Promise.all(devices.map(syncDevice));
}

async function signInAgain(device: TestClient, { email, password }: TestMember): Promise<void> {
    device.setOnline(true);
    await waitUntil(() => device.client.store.getState().status === "signed-out");
    await device.client.signIn({ email, password });
}

async function expectBodies(device: TestClient, channelId: string, bodies: string[]) {
    await expect.poll(() => readBodies(device, channelId)).toEqual(bodies);
}

it("keeps the E2E history and the outbox when members sign in again after a restore", async () => {
    const { anna, channelId, marek, members } = await createEncryptedChat(server);
    await sendToAll([anna, marek], channelId, "saved");
    const dump = await dumpDatabase();
    const annasNewDevice = await signInMlsDevice(members.anna);
    const devices: [TestClient, ...TestClient[]] = [anna, marek, annasNewDevice];
    await sendToAll(devices, channelId, "lost");
    for (const device of devices) device.setOnline(false);
    await getChat(anna).messages.sendMessage({ body: "unsent", channelId });

    await restoreDatabase(dump, "yes");

    await signInAgain(anna, members.anna);
    await waitUntil(async () => (await anna.session.api.listMessages(channelId)).data.items[1]);
    await signInAgain(marek, members.marek);
    await signInAgain(annasNewDevice, members.anna);
    await sendMessage(annasNewDevice, { body: "new", channelId });
    await expectBodies(anna, channelId, ["saved", "lost", "unsent", "new"]);
    await expectBodies(marek, channelId, ["saved", "lost", "unsent", "new"]);
    await expectBodies(annasNewDevice, channelId, ["lost", "new"]);
}, 120_000);

it("keeps only the unsent text of an account and a channel that are newer than the backup", async () => {
    const { anna, channelId, members, org } = await createEncryptedChat(server);
    const dump = await dumpDatabase();
    const lostMember = await org.createMember();
    const sofia = await signInMlsDevice(lostMember);
    const lostChannelId = await createEncryptedChannel(anna, [lostMember.id]);
    await syncDevice(sofia);
    await sendToAll([anna, sofia], lostChannelId, "lost");
    for (const device of [anna, sofia]) device.setOnline(false);
    await writeDraft(anna.session.database, { channelId: lostChannelId }, "draft");
    await getChat(sofia).messages.sendMessage({ body: "unsent", channelId: lostChannelId });

    await restoreDatabase(dump, "yes");

    const recreatedMember = await org.createMember({ email: lostMember.email });
    await signInAgain(anna, members.anna);
    await signInAgain(sofia, recreatedMember);
    await expectBodies(anna, lostChannelId, ["draft"]);
    await expectBodies(sofia, lostChannelId, ["unsent"]);
    await syncDevice(sofia);
    await addMember(anna, channelId, recreatedMember.id);
    await sendMessage(anna, { body: "new", channelId });
    await expectBodies(sofia, channelId, ["new"]);
}, 120_000);

it("converges after a restore that the server does not know of", async () => {
    const { anna, channelId: encryptedId, marek, org } = await createEncryptedChat(server);
    // When marek returns, the server has fewer, as many and more events than his device.
    const [behindId, levelId, overtakenId] = [
        await createChannel(anna, [marek]),
        await createChannel(anna, [marek]),
        await createChannel(anna, [marek]),
    ];
    await sendToAll([anna, marek], encryptedId, "saved");
    const dump = await dumpDatabase();
    const lostMember = await org.createMember();
    (await signInMlsDevice(lostMember)).setOnline(false);
    await addMember(anna, encryptedId, lostMember.id);
    for (const channelId of [encryptedId, behindId, levelId, overtakenId]) {
        await sendToAll([anna, marek], channelId, "lost");
    }
    await getChat(anna).channels.renameChannel(levelId, "lost");
    await syncDevice(marek);
    anna.setOnline(false);
    marek.setOnline(false);

    await restoreDatabase(dump, "no");

    const newMember = await org.createMember();
    anna.setOnline(true);
    await sendMessage(anna, { body: "new", channelId: encryptedId });
    for (const body of ["1", "2"]) {
        await sendMessage(anna, { body, channelId: levelId });
        await sendMessage(anna, { body, channelId: overtakenId });
    }
    marek.setOnline(true);
    for (const device of [anna, marek]) {
        await expectBodies(device, encryptedId, ["saved", "lost", "new"]);
        await expectBodies(device, behindId, []);
        await expectBodies(device, levelId, ["1", "2"]);
        await expectBodies(device, overtakenId, ["1", "2"]);
        const { getMember } = device.session.services.members;
        await expect.poll(() => getMember(lostMember.id)?.status).toBe("deactivated");
        expect(getMember(newMember.id)?.status).toBe("active");
    }
}, 120_000);
