import type { TestHandler } from "../../test/test-operation";

import { createFakePlatform } from "@kontor/testing/fake-platform";
import { waitUntil } from "@kontor/testing/wait-until";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { signInDevice } from "../../test/clients";
import { openTestDatabase } from "../../test/local-database";
import { createEntry } from "../../test/test-operation";
import { ApiError } from "../api";
import { createOutbox } from "./outbox";
import { countOutboxEntries, listOutboxEntries } from "./repository";
import { outboxMigrations } from "./table";

const HOUR_MS = 3_600_000;

async function startOutbox() {
    const { database, onCommit } = await openTestDatabase(outboxMigrations);
    const platform = createFakePlatform();
    const outbox = createOutbox({
        database,
        onCommit,
        platform,
        realtime: { on: () => vi.fn(), onConnect: () => vi.fn() },
    });
    const send = vi.fn<TestHandler["send"]>();
    const discard = vi.fn<TestHandler["discard"]>();
    outbox.registerHandler("test", { send, discard });
    onTestFinished(outbox.start());
    const getSentIds = () => send.mock.calls.map(([entry]) => entry.id);
    const waitUntilEmpty = () => waitUntil(async () => (await countOutboxEntries(database)) === 0);
    return {
        outbox,
        database,
        network: platform.network,
        send,
        discard,
        getSentIds,
        waitUntilEmpty,
    };
}

it("sends offline entries once and in order when the network returns", async () => {
    const { outbox, network, getSentIds, waitUntilEmpty } = await startOutbox();
    network.setOnline(false);
    for (const id of ["c", "a", "b"]) await outbox.enqueue(createEntry(id));

    network.setOnline(true);

    await waitUntilEmpty();
    expect(getSentIds()).toEqual(["c", "a", "b"]);
});

it("keeps entries across a restart", async () => {
    const device = await signInDevice();
    device.setOnline(false);
    await device.session.outbox.enqueue(createEntry("first"));

    await device.restart();

    expect(await listOutboxEntries(device.session.database)).toMatchObject([createEntry("first")]);
});

it.each(["timeout", "org_key_unavailable"] as const)(
    "repeats an entry after %s before it sends the next",
    async (code) => {
        const { outbox, send, getSentIds, waitUntilEmpty } = await startOutbox();
        send.mockRejectedValueOnce(new ApiError(code));

        await outbox.enqueue(createEntry("first"));
        await outbox.enqueue(createEntry("second"));

        await waitUntilEmpty();
        expect(getSentIds()).toEqual(["first", "first", "second"]);
    },
);

it("holds only the queue and the dependants of a delayed entry", async () => {
    const { outbox, getSentIds } = await startOutbox();
    await outbox.enqueue(createEntry("delayed", { delayMs: HOUR_MS }));
    await outbox.enqueue(createEntry("successor"));
    await outbox.enqueue(createEntry("dependant", { queueKey: "second", dependsOnId: "delayed" }));

    await outbox.enqueue(createEntry("unrelated", { queueKey: "third" }));

    await expect.poll(getSentIds).toEqual(["unrelated"]);
});

it("sends a delayed entry when its delay ends", async () => {
    const { outbox, getSentIds } = await startOutbox();

    await outbox.enqueue(createEntry("delayed", { delayMs: 50 }));

    await expect.poll(getSentIds).toEqual(["delayed"]);
});

it("does not discard an entry that the server accepts meanwhile", async () => {
    const { outbox, send } = await startOutbox();
    const isDiscarded = new Promise((resolve) => {
        send.mockImplementation(({ id }) => {
            resolve(outbox.discard(id));
            return Promise.resolve();
        });
    });

    await outbox.enqueue(createEntry("first"));

    expect(await isDiscarded).toBe(false);
});

describe("a refused entry", () => {
    async function startWithRefusal() {
        const context = await startOutbox();
        context.send.mockRejectedValueOnce(new ApiError("forbidden"));
        await context.outbox.enqueue(createEntry("refused"));
        await context.outbox.enqueue(createEntry("dependant", { dependsOnId: "refused" }));
        await waitUntil(async () => (await listOutboxEntries(context.database))[0]?.errorCode);
        return context;
    }

    it("keeps its payload and the error code", async () => {
        const { database } = await startWithRefusal();

        const [entry] = await listOutboxEntries(database);

        expect(entry).toMatchObject({ payload: { text: "refused" }, errorCode: "forbidden" });
    });

    it("blocks only its dependants", async () => {
        const { outbox, getSentIds } = await startWithRefusal();

        await outbox.enqueue(createEntry("independent"));

        await expect.poll(getSentIds).toEqual(["refused", "independent"]);
    });

    it("is sent before its dependants on retry", async () => {
        const { outbox, getSentIds } = await startWithRefusal();

        await outbox.retry("refused");

        await expect.poll(getSentIds).toEqual(["refused", "refused", "dependant"]);
    });

    it("is discarded with its dependants, newest first", async () => {
        const { outbox, database, discard } = await startWithRefusal();

        await outbox.discard("refused");

        expect(discard.mock.calls.map(([entry]) => entry.id)).toEqual(["dependant", "refused"]);
        expect(await countOutboxEntries(database)).toBe(0);
    });
});
