import { expect, it } from "vitest";

import { sendMessage } from "../../../test/chat";
import { createEncryptedChat, signInMlsDevice, syncDevice } from "../../../test/e2e";
import { listNotices } from "../e2e/notices";
import { updateChannel } from "../storage/channels";

it("keeps the notice of a new device when the server claims a different log", async () => {
    const { anna, channelId, members } = await createEncryptedChat();
    const { database } = anna.session;
    await sendMessage(anna, { body: "before", channelId });
    await signInMlsDevice(members.marek);
    await syncDevice(anna);
    await updateChannel(database, channelId, { lastEventKey: "another event" });

    await syncDevice(anna);

    expect(await listNotices(database, channelId, { after: 0, before: 100 })).toContainEqual(
        expect.objectContaining({ kind: "devices_added", userIds: [members.marek.id] }),
    );
});
