import type { TestClient } from "@kontor/testing/test-client";

import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
    createChat,
    getChat,
    readBodies,
    readMessages,
    readOverview,
    sendMessage,
    waitForOutbox,
} from "../../../test/chat";
import { updateChannel } from "../storage/channels";
import { readDraft, writeDraft } from "../storage/drafts";

type WriteText = (
    device: TestClient,
    message: { channelId: string; id: string },
) => Promise<unknown>;

const editMessage: WriteText = (device, message) =>
    getChat(device).messages.editMessage(message, "unsent");

const WRITERS: Record<string, WriteText> = {
    "a draft": ({ session }, { channelId }) =>
        writeDraft(session.database, { channelId }, "unsent"),
    "a draft in a thread": ({ session }, { channelId, id }) =>
        writeDraft(session.database, { channelId, parentId: id }, "unsent"),
    "a reply": (device, { channelId, id }) =>
        getChat(device).messages.sendMessage({ body: "unsent", channelId, parentId: id }),
    "an edit": editMessage,
};

describe("in a channel that the member has lost", () => {
    async function writeBeforeRemoval(writeText: WriteText) {
        const chat = await createChat();
        const { anna, channelId, marek, members } = chat;
        await sendMessage(anna, { body: "history", channelId });
        const message = await sendMessage(marek, { body: "own history", channelId });
        marek.setOnline(false);
        await writeText(marek, message);
        await getChat(anna).channels.removeMember(channelId, members.marek.id);
        marek.setOnline(true);
        await waitForOutbox(marek);
        await getChat(marek).catchUp.run();
        return chat;
    }

    it.each(Object.entries(WRITERS))("keeps only %s, as failed", async (_name, writeText) => {
        const { channelId, marek } = await writeBeforeRemoval(writeText);

        expect(await readOverview(marek, channelId)).toMatchObject({ isMember: false });
        expect(await readMessages(marek, { channelId })).toMatchObject([
            { body: "unsent", sendState: "failed" },
        ]);
    });

    it("marks the channel's overview for a failed edit", async () => {
        const { channelId, marek } = await writeBeforeRemoval(editMessage);

        expect(await readOverview(marek, channelId)).toMatchObject({ hasFailedSend: true });
    });
});

describe("a draft in a thread of a rewound channel", () => {
    async function rewindWithDraft(device: TestClient, channelId: string, parentId: string) {
        const { database } = device.session;
        await writeDraft(database, { channelId, parentId }, "unsent");
        await updateChannel(database, channelId, { lastEventKey: "another event" });
        await getChat(device).catchUp.run();
    }

    it("becomes a failed message if the server lacks its parent", async () => {
        const { anna, channelId } = await createChat();

        await rewindWithDraft(anna, channelId, randomUUID());

        expect(await readBodies(anna, channelId)).toEqual(["unsent"]);
    });

    it("stays a draft if the server has its parent", async () => {
        const { anna, channelId } = await createChat();
        const { id: parentId } = await sendMessage(anna, { body: "parent", channelId });

        await rewindWithDraft(anna, channelId, parentId);

        expect(await readDraft(anna.session.database, { channelId, parentId })).toBe("unsent");
    });
});
