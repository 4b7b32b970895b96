import { expect, it } from "vitest";

import { createChat, getChat, sendMessage } from "../../../test/chat";
import { readDraft } from "../storage/drafts";

it("keeps a draft across a restart", async () => {
    const { anna, channelId } = await createChat();
    getChat(anna).drafts.scheduleSave({ channelId }, "half a sen");

    await anna.restart();

    expect(await readDraft(anna.session.database, { channelId })).toBe("half a sen");
});

it("clears the stored and the scheduled draft on send", async () => {
    const { anna, channelId } = await createChat();
    const { drafts } = getChat(anna);
    drafts.scheduleSave({ channelId }, "hel");
    await drafts.flushDrafts();
    drafts.scheduleSave({ channelId }, "hello");

    await sendMessage(anna, { body: "hello", channelId });

    await drafts.flushDrafts();
    expect(await readDraft(anna.session.database, { channelId })).toBe("");
});

it("keeps a thread's draft when a message is sent to its channel", async () => {
    const { anna, channelId } = await createChat();
    const thread = {
        channelId,
        parentId: (await sendMessage(anna, { body: "parent", channelId })).id,
    };
    getChat(anna).drafts.scheduleSave(thread, "reply");
    await getChat(anna).drafts.flushDrafts();

    await sendMessage(anna, { body: "hello", channelId });

    expect(await readDraft(anna.session.database, thread)).toBe("reply");
});
