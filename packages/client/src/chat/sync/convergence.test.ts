import type { TestClient } from "@kontor/testing/test-client";

import { createTestOrg } from "@kontor/testing/test-org";
import fc from "fast-check";
import { expect, it } from "vitest";

import {
    createChannel,
    createChat,
    getChat,
    openConversation,
    readOverview,
    signInBufferedDevice,
    waitForOutbox,
    WHOLE_TIMELINE,
} from "../../../test/chat";
import { signInDevice } from "../../../test/clients";
import { listMessages } from "../storage/messages";

const PROPERTY_OPTIONS = { endOnFailure: true, numRuns: 8, seed: 20_270_109 };

const actionArbitrary = fc.record({
    actor: fc.constantFrom("anna", "marek"),
    kind: fc.constantFrom(
        "send",
        "mention",
        "reply",
        "edit",
        "delete",
        "react",
        "pin",
        "read",
        "rename",
    ),
    emoji: fc.constantFrom("👍", "🙏"),
    isActive: fc.boolean(),
    targetIndex: fc.nat(100),
});

const faultArbitrary = fc.record({
    eventIndex: fc.nat(100),
    kind: fc.constantFrom("deliver", "drop", "repeat"),
    receiver: fc.constantFrom("anna", "marek", "observer"),
});

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

async function performAction(
    devices: Record<"anna" | "marek", TestClient>,
    channelId: string,
    { actor, emoji, isActive, kind, targetIndex }: Generated<typeof actionArbitrary>,
): Promise<unknown> {
    const { session } = devices[actor];
    const { channels, messages } = session.services.chat;
    const needsOwnMessage = kind === "edit" || kind === "delete";
    const targets = (await readStoredHistory(devices[actor], channelId)).filter(
        ({ deleted, senderId }) => !deleted && (!needsOwnMessage || senderId === session.userId),
    );
    const target = targets[targetIndex % targets.length];
    const body = `${kind} ${targetIndex}`;
    if (!target || kind === "send") return messages.sendMessage({ body, channelId });

    switch (kind) {
        case "mention":
            return messages.sendMessage({ body: `<@${devices.marek.session.userId}>`, channelId });
        case "reply":
            return messages.sendMessage({
                body,
                channelId,
                parentId: target.parentId ?? target.id,
            });
        case "edit":
            return messages.editMessage(target, body);
        case "delete":
            return messages.deleteMessage(target);
        case "react":
            return messages.setReaction(
                target,
                emoji,
                !target.reactions[emoji]?.includes(session.userId),
            );
        case "pin":
            return messages.setPinned(target, isActive);
        case "read":
            return channels.markRead(channelId);
        case "rename":
            return getChat(devices.anna).channels.renameChannel(channelId, body);
    }
}

function injectFault(
    events: { deliver: () => void }[],
    { eventIndex, kind }: Generated<typeof faultArbitrary>,
): void {
    const index = eventIndex % Math.max(events.length, 1);
    if (kind !== "drop") events[index]?.deliver();
    if (kind !== "repeat") events.splice(index, 1);
}

async function readStoredHistory({ session }: TestClient, channelId: string) {
    const roots = await listMessages(session.database, { channelId }, WHOLE_TIMELINE);
    const threads = roots.map(({ id }) =>
        listMessages(session.database, { channelId, parentId: id }, WHOLE_TIMELINE),
    );
    return [roots, ...(await Promise.all(threads))].flat();
}

async function fetchServerHistory({ session }: TestClient, channelId: string) {
    const fetchTimeline = async (parentId?: string) =>
        (await session.api.listMessages(channelId, { parentId })).data.items.reverse();
    const roots = await fetchTimeline();
    return [roots, ...(await Promise.all(roots.map(({ id }) => fetchTimeline(id))))].flat();
}

it("converges on the server's history under dropped, repeated and reordered events", async () => {
    const org = await createTestOrg();
    const marekMember = await org.createMember();
    const clients = {
        anna: await signInBufferedDevice(await org.createMember()),
        marek: await signInBufferedDevice(marekMember),
        observer: await signInBufferedDevice(marekMember),
    };
    const devices = { anna: clients.anna.device, marek: clients.marek.device };
    const stepArbitrary = fc.tuple(actionArbitrary, fc.array(faultArbitrary, { maxLength: 5 }));

    const property = fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 35, minLength: 20 }),
        async (steps) => {
            const channelId = await createChannel(devices.anna, [
                devices.marek,
                clients.observer.device,
            ]);
            for (const [action, faults] of steps) {
                await performAction(devices, channelId, action);
                await waitForOutbox(devices[action.actor]);
                for (const fault of faults)
                    injectFault(clients[fault.receiver].bufferedEvents, fault);
            }

            const expectedHistory = await fetchServerHistory(devices.anna, channelId);
            for (const { bufferedEvents, device } of Object.values(clients)) {
                bufferedEvents.length = 0;
                await getChat(device).catchUp.run();
                expect(await readStoredHistory(device, channelId)).toEqual(expectedHistory);
            }
        },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
});

it("has the same state after live events as a device that fetches it afresh", async () => {
    const { anna, channelId, marek, members } = await createChat();
    for (const action of fc.sample(actionArbitrary, { ...PROPERTY_OPTIONS, numRuns: 80 })) {
        await performAction({ anna, marek }, channelId, action);
        await Promise.all([anna, marek].map(waitForOutbox));
    }

    const newDevice = await signInDevice(members.marek);
    const { items } = await (await openConversation(newDevice, { channelId })).readContent();
    for (const { message } of items) {
        await openConversation(newDevice, { channelId, parentId: message.id });
    }

    await expect
        .poll(() => readStoredHistory(marek, channelId))
        .toEqual(await readStoredHistory(newDevice, channelId));
    await expect
        .poll(() => readOverview(marek, channelId))
        .toEqual(await readOverview(newDevice, channelId));
});
