import type { TestClient } from "@kontor/testing/test-client";

import { createTestOrg } from "@kontor/testing/test-org";
import { describe, expect, it } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { advanceTask, createTask, deleteTask, updateTask } from "./task-actions";
import { findCachedTask } from "./task-cache";
import { buildTaskList } from "./task-list";
import { listTaskEntries } from "./task-operations";
import { getChangedFields } from "./task-rules";

const FIELDS = {
    assigneeId: null,
    channelId: null,
    description: "",
    dueDate: null,
    status: "todo",
    title: "Order pumps",
} as const;

async function listServerTasks(device: TestClient) {
    return (await device.session.api.listTasks()).data.items;
}

async function listUnsentViews({ session: { database, userId } }: TestClient) {
    const entries = await listTaskEntries(database);
    return buildTaskList({ entries, filter: {}, isSearchResult: false, tasks: [], userId });
}

async function waitUntilSent(device: TestClient) {
    await expect.poll(() => listTaskEntries(device.session.database)).toEqual([]);
}

async function createAssignedTask() {
    const org = await createTestOrg();
    const anna = await signInDevice(await org.createMember());
    const marek = await signInDevice(await org.createMember());
    const task = await createTask(anna.session, { ...FIELDS, assigneeId: marek.session.userId });
    await waitUntilSent(anna);
    return { anna, marek, task };
}

describe("changes made offline", () => {
    const expectedTask = { status: "done", title: "Order masks" };

    async function queueChanges() {
        const device = await signInDevice();
        device.setOnline(false);
        const task = await createTask(device.session, FIELDS);
        await updateTask(device.session, task, { status: "in_progress", title: "Order masks" });
        await updateTask(device.session, task, { status: "done" });
        await device.restart();
        return device;
    }

    it("show in the list", async () => {
        const device = await queueChanges();

        expect(await listUnsentViews(device)).toMatchObject([
            { isQueued: true, task: expectedTask },
        ]);
    });

    it("arrive once and in order", async () => {
        const device = await queueChanges();

        device.setOnline(true);

        await waitUntilSent(device);
        expect(await listServerTasks(device)).toMatchObject([expectedTask]);
    });
});

it("does not apply a change again after its response was lost", async () => {
    const { anna, marek, task } = await createAssignedTask();
    marek.dropResponses();
    await updateTask(marek.session, task, { title: "First" });
    await expect.poll(() => listServerTasks(anna)).toMatchObject([{ title: "First" }]);
    await anna.session.api.updateTask(task.id, { title: "Second" });

    marek.setOnline(false);
    marek.setOnline(true);

    await waitUntilSent(marek);
    expect(await listServerTasks(anna)).toMatchObject([{ title: "Second" }]);
});

it("keeps two members' edits of different fields", async () => {
    const { anna, marek, task } = await createAssignedTask();
    await anna.session.api.updateTask(task.id, { title: "Order masks" });

    await updateTask(
        marek.session,
        task,
        getChangedFields(task, { ...task, dueDate: "2030-01-12" }),
    );

    await waitUntilSent(marek);
    expect(await listServerTasks(anna)).toMatchObject([
        { dueDate: "2030-01-12", title: "Order masks" },
    ]);
});

it("does not send a move that was undone", async () => {
    const { marek, task } = await createAssignedTask();
    const { undo } = await advanceTask(marek.session, task, 60_000);

    await undo();

    await waitUntilSent(marek);
    expect(await listServerTasks(marek)).toMatchObject([{ status: "todo" }]);
});

it("keeps the text and the reason of a refused change", async () => {
    const { anna, marek, task } = await createAssignedTask();
    await anna.session.api.updateTask(task.id, { assigneeId: null });

    await updateTask(marek.session, task, { description: "Four pumps" });

    await expect
        .poll(() => listUnsentViews(marek))
        .toMatchObject([{ errorCode: "forbidden", task: { description: "Four pumps" } }]);
});

it("saves the text of a refused change with its correction", async () => {
    const { marek, task } = await createAssignedTask();
    await updateTask(marek.session, task, { description: "Four pumps", status: "done" });
    await expect
        .poll(() => listUnsentViews(marek))
        .toMatchObject([{ errorCode: "invalid_status_change" }]);

    await updateTask(marek.session, task, {});

    await waitUntilSent(marek);
    expect(await listServerTasks(marek)).toMatchObject([
        { description: "Four pumps", status: "todo" },
    ]);
});

it("creates a refused task once it is corrected", async () => {
    const device = await signInDevice();
    const task = await createTask(device.session, { ...FIELDS, assigneeId: device.session.orgId });
    await expect.poll(() => listUnsentViews(device)).toMatchObject([{ errorCode: "not_found" }]);

    await updateTask(device.session, task, { assigneeId: null });

    await waitUntilSent(device);
    expect(await listServerTasks(device)).toMatchObject([{ id: task.id }]);
});

it("creates a refused task without its inaccessible source message", async () => {
    const device = await signInDevice();
    const { orgId: unknownId } = device.session;
    const sourceMessage = { channelId: unknownId, id: unknownId, parentId: null };
    const task = await createTask(device.session, { ...FIELDS, sourceMessage });
    await expect.poll(() => listUnsentViews(device)).toMatchObject([{ errorCode: "not_found" }]);

    await updateTask(device.session, task, {});

    await waitUntilSent(device);
    expect(await listServerTasks(device)).toMatchObject([{ id: task.id, sourceMessage: null }]);
});

it("accepts the deletion of a task that is already gone", async () => {
    const { anna, marek, task } = await createAssignedTask();
    await anna.session.api.deleteTask(task.id);

    await deleteTask(marek.session, task);

    await waitUntilSent(marek);
});

it("caches the member's tasks on connection", async () => {
    const member = await createMember();
    const firstDevice = await signInDevice(member);
    const { id } = await createTask(firstDevice.session, { ...FIELDS, assigneeId: member.id });
    await waitUntilSent(firstDevice);

    const { session } = await signInDevice(member);

    await expect.poll(() => findCachedTask(session.queryClient, id)).toMatchObject({ id });
});
