import type { ChatMember } from "../support/chat.ts";

import { expect, test } from "vitest";

import { enqueueReindexing } from "../../src/modules/chat/backlog/repository.ts";
import {
    connectMember,
    createChat,
    requestChange,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { recordEvents, waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Returns the notifications that `member` receives because of `act`. */
async function collectNotifications(member: ChatMember, act: () => Promise<unknown>) {
    const notifications = recordEvents(member.socket, "notification:new");
    await act();
    await waitForMessageBacklog(server);
    await waitForDelivery(member);
    return notifications;
}

async function createDirectMessage({ isMuted }: { isMuted: boolean }) {
    const { anna, marek } = await createChat(server);
    const channelId: string = (await anna.http.post("/direct-messages").send({ userId: marek.id }))
        .body.id;
    await marek.http.put(`/channels/${channelId}/mute-state`).send({ isMuted }).expect(204);
    return { anna, channelId, marek };
}

test("notifies the peer of a DM", async () => {
    const { anna, channelId, marek } = await createDirectMessage({ isMuted: false });

    const notifications = await collectNotifications(marek, () => sendMessage(anna, { channelId }));

    expect(notifications).toMatchObject([{ actorId: anna.id, channelId, kind: "message" }]);
});

test("notifies only of mentions in a muted conversation", async () => {
    const { anna, channelId, marek } = await createDirectMessage({ isMuted: true });

    const notifications = await collectNotifications(marek, async () => {
        await sendMessage(anna, { channelId });
        await sendMessage(anna, { channelId, mentionedUserIds: [marek.id, marek.id] });
    });

    expect(notifications).toMatchObject([{ kind: "mention" }]);
});

test("notifies the sender of a thread's parent of a reply", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const parentId = await sendMessage(marek, { channelId });

    const notifications = await collectNotifications(marek, () =>
        sendMessage(anna, { channelId, parentId }),
    );

    expect(notifications).toMatchObject([{ kind: "message", parentId }]);
});

test("does not notify a mentioned member outside the channel", async () => {
    const { anna, channelId } = await createChat(server);
    const sofia = await connectMember(server, { orgId: anna.orgId });

    const notifications = await collectNotifications(sofia, () =>
        sendMessage(anna, { channelId, mentionedUserIds: [sofia.id] }),
    );

    expect(notifications).toEqual([]);
});

test("notifies once of a mention that an edit adds", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const edit = {
        mentionedUserIds: [marek.id],
        messageId: await sendMessage(anna, { channelId }),
    };
    await waitForMessageBacklog(server);

    const notifications = await collectNotifications(marek, async () => {
        await requestChange(anna, "message:edit", { ...edit, body: "first" });
        await requestChange(anna, "message:edit", { ...edit, body: "second" });
    });

    expect(notifications).toMatchObject([{ kind: "mention", targetId: edit.messageId }]);
});

test("notifies of a message that follows an undecryptable one", async () => {
    const { anna, channelId, marek } = await createDirectMessage({ isMuted: false });
    const corruptId = await sendMessage(marek, { channelId });
    await server.context.database.transaction().execute(async (transaction) => {
        await transaction
            .updateTable("messages")
            .set({ encryptedBody: Buffer.alloc(64) })
            .where("id", "=", corruptId)
            .execute();
        await enqueueReindexing(transaction, anna.orgId, [corruptId]);
    });

    const notifications = await collectNotifications(marek, () => sendMessage(anna, { channelId }));

    expect(notifications).toMatchObject([{ kind: "message" }]);
});
