import { expect, it } from "vitest";

import { createChat, getChat, readBodies, sendMessage } from "../../../test/chat";

it("shows that a member is typing until the message arrives", async () => {
    const { anna, channelId, marek, members } = await createChat();
    const getIndicators = () => getChat(marek).typing.store.getState().indicators;
    getChat(anna).typing.reportTyping({ channelId });
    await expect
        .poll(getIndicators)
        .toMatchObject([{ timelineId: channelId, userId: members.anna.id }]);

    await sendMessage(anna, { body: "hello", channelId });

    await expect.poll(() => readBodies(marek, channelId)).toEqual(["hello"]);
    expect(getIndicators()).toEqual([]);
});
