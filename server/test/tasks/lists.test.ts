import { expect, test } from "vitest";

import { createChat } from "../support/chat.ts";
import { createMember } from "../support/members.ts";
import { createTask, listTaskTitles } from "../support/tasks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createTasks() {
    const { anna, channelId, marek } = await createChat(server);
    await createTask(anna, { title: "Done report", status: "done", assigneeId: marek.id });
    await createTask(anna, { title: "Undated", description: "Für die Prüfung", channelId });
    await createTask(anna, { title: "Late report", dueDate: "2030-02-01" });
    await createTask(anna, {
        title: "Early",
        dueDate: "2030-01-01",
        assigneeId: marek.id,
        channelId,
    });
    await createTask(anna, { title: "Started", status: "in_progress" });
    return { channelId, marek };
}

test.each([
    [{}, ["Started", "Early", "Late report", "Undated", "Done report"]],
    [{ filter: "mine" }, ["Early", "Done report"]],
    [{ status: "todo" }, ["Early", "Late report", "Undated"]],
    [{ query: "PRUFUNG" }, ["Undated"]],
    [{ filter: "mine", query: "report" }, ["Done report"]],
    [{ query: "report", status: "todo" }, ["Late report"]],
])("lists %j in order", async (query, expectedTitles) => {
    const { marek } = await createTasks();

    expect(await listTaskTitles(marek, query)).toEqual(expectedTitles);
});

test("continues a page across the org's and the channels' tasks", async () => {
    const { marek } = await createTasks();
    const { body } = await marek.http.get("/tasks").query({ limit: 2 });

    const titles = await listTaskTitles(marek, { cursor: body.nextCursor, limit: 2 });

    expect(titles).toEqual(["Late report", "Undated"]);
});

test("hides a channel's tasks from an assignee who left it", async () => {
    const { channelId, marek } = await createTasks();

    await marek.http.delete(`/channels/${channelId}/members/${marek.id}`).expect(204);

    expect(await listTaskTitles(marek, { filter: "mine" })).toEqual(["Done report"]);
});

test("does not find the tasks of other members' channels", async () => {
    const { marek } = await createTasks();
    const admin = await createMember(server, { orgId: marek.orgId, role: "admin" });

    expect(await listTaskTitles(admin, { query: "Undated" })).toEqual([]);
});
