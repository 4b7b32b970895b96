import { createTestOrg } from "@kontor/testing/test-org";
import { screen } from "@testing-library/react-native";

import { fillField, longPressText, pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function renderWithOtherDevice() {
    const member = await (await createTestOrg()).createMember();
    const { session } = await signInOtherDevice(member);
    return { ...(await renderApp(member)), session };
}

async function openTaskList() {
    const { session, setOnline } = await renderWithOtherDevice();
    const taskId = crypto.randomUUID();
    await session.api.createTask({ assigneeId: session.userId, id: taskId, title: "Order pumps" });
    await pressControl("tab", /^More/);
    await pressButton(/Tasks/);
    await screen.findByText("To do · 1");
    return { api: session.api, setOnline, taskId };
}

it("undoes a move to the next status", async () => {
    await openTaskList();
    await pressButton("Start");
    await screen.findByText("In progress · 1");

    await pressButton("Undo");

    expect(await screen.findByText("To do · 1")).toBeOnTheScreen();
});

it("says why an offline edit was refused, and keeps its text", async () => {
    const { api, setOnline, taskId } = await openTaskList();
    await setOnline(false);
    await pressButton(/Order pumps/);
    await pressButton("Edit");
    await fillField("Description", "Four pumps");
    await pressButton("Save");
    await api.deleteTask(taskId);

    await setOnline(true);

    expect(await screen.findByText(/The task was deleted/)).toBeOnTheScreen();
    expect(screen.getByText("Four pumps")).toBeOnTheScreen();
});

it("creates a task that links back to a message", async () => {
    const { session } = await renderWithOtherDevice();
    const { data: channel } = await session.api.createChannel({ memberIds: [], name: "ward-4" });
    await session.realtime.request("message:send", {
        body: "Order pumps",
        channelId: channel.id,
        id: crypto.randomUUID(),
    });
    await pressButton(/ward-4/);
    await longPressText("Order pumps");

    await pressButton("Create task");
    await screen.findByText("Members of #ward-4");
    await pressButton("Save");
    await pressButton("Open");

    expect(await screen.findByRole("button", { name: /Show original message/ })).toBeOnTheScreen();
});
