import { expect, it } from "vitest";

import { createChat, getChat } from "../../../test/chat";

it("shows a watched member as present until the app leaves the foreground", async () => {
    const { anna, marek, members } = await createChat();
    const { store, watchMember } = getChat(marek).presence;
    watchMember(members.anna.id);
    await expect.poll(store.getState).toEqual({ [members.anna.id]: true });

    anna.platform.lifecycle.setForeground(false);

    await expect.poll(store.getState).toEqual({ [members.anna.id]: false });
});
