import { assert, expect, it, vi } from "vitest";

import { getChat, readOverview } from "../../../test/chat";
import { createEncryptedChannel, createEncryptedChat, syncDevice } from "../../../test/e2e";
import { createMlsDevice } from "../../mls";
import { evictChannel } from "../sync/snapshots";
import { loadGroup } from "./group";
import { readCommit } from "./receiving/read-commit";

it("keeps a channel encrypted that the server withdraws and then presents as plain", async () => {
    const { channelId, marek } = await createEncryptedChat();
    const response = await marek.session.api.getChannel(channelId);
    response.data.e2e = false;
    vi.spyOn(marek.session.api, "getChannel").mockResolvedValue(response);
    const { sync } = getChat(marek);
    await sync.runExclusive(channelId, () => evictChannel(marek.session, channelId));

    await sync.syncChannel(channelId);

    expect(await readOverview(marek, channelId)).toMatchObject({ e2e: true });
});

it("refuses a repeated Welcome for a last-resort key package", async () => {
    const { anna, marek } = await createEncryptedChat();
    const { session } = marek;
    await session.database.updateTable("mlsKeyPackages").set({ isLastResort: 1 }).execute();
    const channelId = await createEncryptedChannel(anna, [session.userId]);
    await syncDevice(marek);
    const { data: events } = await session.api.listChannelEvents(channelId);
    const event = events.items.find((item) => item.type === "mls.committed");
    assert(event);
    const context = {
        ...session,
        device: createMlsDevice(session),
        files: session.services.files,
        progress: getChat(marek).e2e.progress,
        onGroupBroken: vi.fn(),
    };

    const { group } = await readCommit(context, await loadGroup(context, channelId), event);

    expect(group.state).toBeNull();
});
