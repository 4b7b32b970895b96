import { waitUntil } from "@kontor/testing/wait-until";
import { assert, expect, it } from "vitest";

import { getChat, readMessages, sendMessage } from "../../test/chat";
import { createEncryptedChat, fetchBodies } from "../../test/e2e";
import { exportEncryptedMessages } from "../chat";

/** In an E2E channel, `anna` has asked a question, to which `marek` has reacted and answered. */
async function createExchange() {
    const chat = await createEncryptedChat();
    const { anna, channelId, marek } = chat;
    await sendMessage(anna, { body: "Which bed?", channelId });
    await fetchBodies(marek, channelId);
    const [question] = await readMessages(marek, { channelId });
    assert(question, "The channel has no message");
    await getChat(marek).messages.setReaction(question, "👍", true);
    await sendMessage(marek, { body: "Bed twelve", channelId });
    await fetchBodies(anna, channelId);
    return chat;
}

async function eraseMarek({
    anna,
    members,
}: Awaited<ReturnType<typeof createExchange>>): Promise<void> {
    const { api } = anna.session;
    await api.deactivateMember(members.marek.id);
    await api.eraseMember(members.marek.id, { heirId: members.anna.id });
    await waitUntil(async () => (await api.getErasure(members.marek.id)).data.completedAt !== null);
}

it("exports only the member's own E2E messages", async () => {
    const { anna } = await createExchange();

    const { uri } = await exportEncryptedMessages(anna.session);

    const json = new TextDecoder().decode(anna.platform.fileSystem.readUri(uri));
    expect(JSON.parse(json)).toMatchObject([{ body: "Which bed?" }]);
});

it("drops an erased member's E2E messages and reactions", async () => {
    const chat = await createExchange();

    await eraseMarek(chat);

    await getChat(chat.anna).catchUp.run();
    expect(await readMessages(chat.anna, chat)).toMatchObject([
        { body: "Which bed?", reactions: [] },
        { body: null, deleted: true },
    ]);
});

it("still sends to an E2E channel after a member's erasure", async () => {
    const chat = await createExchange();
    await eraseMarek(chat);

    await sendMessage(chat.anna, { body: "Anyone?", channelId: chat.channelId });

    expect((await readMessages(chat.anna, chat)).at(-1)).toMatchObject({
        body: "Anyone?",
        sendState: "sent",
    });
});
