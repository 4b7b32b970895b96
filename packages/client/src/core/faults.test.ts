import type { TestClient } from "@kontor/testing/test-client";

import { randomUUID } from "node:crypto";

import { getDatabaseServerUrl, startServer } from "@kontor/testing/server";
import { startTcpProxy } from "@kontor/testing/tcp-proxy";
import { waitUntil } from "@kontor/testing/wait-until";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";

import { createChat, getChat, listNumbers, readBodies, sendMessage } from "../../test/chat";
import { createDraft } from "../mail/drafts";
import { countOutboxEntries } from "../outbox";
import { createTask } from "../tasks/task-actions";

const SEED = 9;
const NAMES = listNumbers(1, 6);
const OPERATIONS_PER_NAME = 4;
const TASK_FIELDS = { assigneeId: null, channelId: null, description: "", dueDate: null };

const databaseUrl = getDatabaseServerUrl();
const databaseProxy = await startTcpProxy(databaseUrl.href);
databaseUrl.host = new URL(databaseProxy.url).host;
const server = await startServer({ DATABASE_URL: databaseUrl.href, LOG_LEVEL: "silent" });
afterAll(async () => {
    await server.stop();
    databaseProxy.close();
});

const FAULTS: Record<string, (device: TestClient) => Promise<void>> = {
    "the server process is killed": () => server.restart("SIGKILL"),
    async "PostgreSQL closes and refuses all connections"() {
        databaseProxy.setMode("refuse");
        await waitUntil(async () => !(await fetch(`${server.url}/ready`)).ok);
        databaseProxy.setMode("forward");
    },
    async "responses are lost and the connections are cut"(device) {
        device.dropResponses();
        await fetch(`${server.url}/ready`);
        device.setOnline(true);
    },
};

/** Queues a message, a task, an upload and a mail to `email`, which are all called `name`. */
async function queueOperations(device: TestClient, channelId: string, email: string, name: string) {
    const { platform, session } = device;
    const { drive, files, mail } = session.services;
    await getChat(device).messages.sendMessage({ body: name, channelId });
    await createTask(session, { ...TASK_FIELDS, status: "todo", title: name });
    await drive.uploadFiles(
        [await files.importFile(platform.fileSystem.createDeviceFile(name, name))],
        null,
    );
    await mail.sendMail(randomUUID(), {
        ...createDraft(""),
        subject: name,
        to: [{ email, name: "" }],
    });
}

async function fetchStoredNames({ session: { api } }: TestClient) {
    return {
        files: (await api.listDriveFolder()).data.items.map((item) => item.name),
        mail: (await api.listMail({ folder: "inbox" })).data.items
            .map((item) => item.subject)
            .sort(),
        tasks: (await api.listTasks()).data.items.map((item) => item.title).sort(),
    };
}

test.each(
    Object.entries(FAULTS).map(([name, injectFault], index) => ({ index, injectFault, name })),
)(
    "stores each operation once, and converges, when $name",
    async ({ index, injectFault }) => {
        const { anna, channelId, marek, members } = await createChat(server);
        const [pendingCountAtFault = 0] = fc.sample(
            fc.integer({ min: NAMES.length, max: NAMES.length * OPERATIONS_PER_NAME - 1 }),
            { numRuns: 1, seed: SEED + index },
        );
        anna.setOnline(false);
        for (const name of NAMES) await queueOperations(anna, channelId, members.anna.email, name);
        anna.setOnline(true);
        await waitUntil(
            async () => (await countOutboxEntries(anna.session.database)) <= pendingCountAtFault,
        );

        await injectFault(anna);

        // A later event reveals a gap, so the test need not wait for the periodic catch-up.
        await sendMessage(anna, { body: "last", channelId });
        expect(await fetchStoredNames(anna)).toEqual({ files: NAMES, mail: NAMES, tasks: NAMES });
        for (const device of [anna, marek]) {
            await expect.poll(() => readBodies(device, channelId)).toEqual([...NAMES, "last"]);
        }
    },
    120_000,
);
