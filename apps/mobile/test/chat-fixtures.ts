import type { Session } from "@kontor/client/session";
import type { TestMember } from "@kontor/testing/test-org";

import { randomUUID } from "node:crypto";

import { createTestOrg } from "@kontor/testing/test-org";
import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";
import { renderApp, signInOtherDevice } from "./render-app";

interface TestChannel {
    anna: TestMember;
    channelId: string;
    marekSession: Session;
    /** Sends a message as Marek and resolves when the server has stored it. */
    sendAsMarek: (body: string) => Promise<unknown>;
}

/** Creates the channel "handover" with Marek as its creator and Anna as a member. */
export async function createTestChannel(): Promise<TestChannel> {
    const org = await createTestOrg();
    const anna = await org.createMember({ displayName: "Anna Lindqvist" });
    const { session } = await signInOtherDevice(
        await org.createMember({ displayName: "Marek Kowalski" }),
    );
    const { data: channel } = await session.api.createChannel({
        memberIds: [anna.id],
        name: "handover",
    });
    return {
        anna,
        channelId: channel.id,
        marekSession: session,
        sendAsMarek: (body) =>
            session.realtime.request("message:send", {
                body,
                channelId: channel.id,
                id: randomUUID(),
            }),
    };
}

/** Renders the app as `member` and opens the channel "handover". */
export async function renderConversation(member: TestMember): ReturnType<typeof renderApp> {
    const app = await renderApp(member);
    await pressButton(/handover/);
    await screen.findByTestId("conversation-messages");
    return app;
}

export async function enterMessage(text: string): Promise<void> {
    const input = await screen.findByLabelText("Message #handover");
    const selection = { end: text.length, start: text.length };
    await fireEvent.changeText(input, text);
    await fireEvent(input, "selectionChange", { nativeEvent: { selection } });
}

export async function sendMessage(text: string): Promise<void> {
    await enterMessage(text);
    await pressButton("Send");
}
