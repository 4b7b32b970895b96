import type { TestMember } from "../support/members.ts";

import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { listAuditActions } from "../support/accounts.ts";
import { createChannel, createChat, sendMessage } from "../support/chat.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { createMember } from "../support/members.ts";
import { recordEvents, waitForDelivery } from "../support/sockets.ts";
import { createTask, listTaskTitles } from "../support/tasks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

function patchTask({ http }: TestMember, taskId: string, fields: object) {
    return http.patch(`/tasks/${taskId}`).send(fields);
}

test.each([
    [0, 400],
    [200, 200],
    [201, 400],
])("answers a title of %i characters with %i", async (length, expectedStatus) => {
    const anna = await createMember(server);

    await anna.http
        .post("/tasks")
        .send({ title: ` ${"a".repeat(length)} ` })
        .expect(expectedStatus);
});

test.each([
    ["todo", "in_progress", 200],
    ["in_progress", "done", 200],
    ["done", "todo", 200],
    ["done", "done", 200],
    ["todo", "done", 409],
    ["in_progress", "todo", 409],
    ["done", "in_progress", 409],
] as const)("answers a move from %s to %s with %i", async (status, nextStatus, expectedStatus) => {
    const anna = await createMember(server);
    const { id } = await createTask(anna, { status });

    await patchTask(anna, id, { status: nextStatus }).expect(expectedStatus);
});

test.each([
    ["the assignee", { isAssignee: true, role: "member" }, 200],
    ["an admin", { isAssignee: false, role: "admin" }, 200],
    ["another member", { isAssignee: false, role: "member" }, 403],
] as const)(
    "answers a change by %s",
    async (_description, { isAssignee, role }, expectedStatus) => {
        const anna = await createMember(server);
        const caller = await createMember(server, { orgId: anna.orgId, role });
        const { id } = await createTask(anna, { assigneeId: isAssignee ? caller.id : null });

        await patchTask(caller, id, { title: "Order masks" }).expect(expectedStatus);
    },
);

test("keeps concurrent edits of different fields", async () => {
    const anna = await createMember(server);
    const { id } = await createTask(anna);

    await Promise.all([
        patchTask(anna, id, { title: "Order masks" }),
        patchTask(anna, id, { dueDate: "2030-01-12" }),
    ]);

    const { body } = await anna.http.get(`/tasks/${id}`);
    expect(body).toMatchObject({ dueDate: "2030-01-12", title: "Order masks" });
});

describe("a replay", () => {
    test("does not overwrite a later change", async () => {
        const anna = await createMember(server);
        const { id } = await createTask(anna);
        const change = { operationId: randomUUID(), title: "First" };
        await patchTask(anna, id, change);
        await patchTask(anna, id, { title: "Second" });

        const response = await patchTask(anna, id, change);

        expect(response.body.task.title).toBe("Second");
    });

    test("does not restore a deleted task", async () => {
        const anna = await createMember(server);
        const { id } = await createTask(anna);
        await anna.http.delete(`/tasks/${id}`).expect(204);

        await createTask(anna, { id });

        expect(await listTaskTitles(anna)).toEqual([]);
    });
});

describe("an assignment", () => {
    test("notifies the assignee once", async () => {
        const { anna, marek } = await createChat(server);
        const notifications = recordEvents(marek.socket, "notification:new");

        const { id } = await createTask(anna, { assigneeId: marek.id });
        await patchTask(anna, id, { assigneeId: marek.id, title: "Order masks" });

        await waitForDelivery(marek);
        expect(notifications).toEqual([{ actorId: anna.id, kind: "task", targetId: id }]);
    });

    test("is audited", async () => {
        const { anna, marek } = await createChat(server);
        const { id } = await createTask(anna);

        await patchTask(anna, id, { assigneeId: marek.id });

        expect((await listAuditActions(server, anna.orgId)).at(-1)).toBe("task.assign");
    });

    test("is refused for a member outside the task's channel", async () => {
        const { anna, marek } = await createChat(server);
        const { id } = await createTask(anna, { channelId: await createChannel(anna) });

        const response = await patchTask(anna, id, { assigneeId: marek.id });

        expect(response.body.code).toBe("assignee_not_in_channel");
    });
});

describe("a source message", () => {
    test("is linked with its channel", async () => {
        const { anna, channelId } = await createChat(server);
        const messageId = await sendMessage(anna, { channelId });

        const task = await createTask(anna, { sourceMessageId: messageId });

        expect(task.sourceMessage).toEqual({ channelId, id: messageId, parentId: null });
    });

    test("must be readable by the creator", async () => {
        const { anna, marek } = await createChat(server);
        const sourceMessageId = await sendMessage(anna, { channelId: await createChannel(anna) });

        await marek.http.post("/tasks").send({ sourceMessageId, title: "Read" }).expect(404);
    });
});

test("stores no task text in readable form", async () => {
    const texts = { title: "Biopsy results", description: "Patient Okafor" };

    await createTask(await createMember(server), texts);

    expect(await findTextsInDump(server, Object.values(texts))).toEqual([]);
});
