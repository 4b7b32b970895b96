import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import type { ChannelMessageEvent } from "../src/api";

import { createTestOrg } from "@kontor/testing/test-org";
import { assert } from "vitest";

import { createPublicApi } from "../src/api";
import { getChat, waitForOutbox } from "./chat";
import { addMember, copyGroupSecrets, createEncryptedChannel, signInMlsDevice } from "./e2e";

export const CHANGE_KINDS = ["membership", "newDevice", "network", "restart", "signOut"] as const;

/** One change, and the sends and edits that race it. An index wraps around its list. */
export interface Step {
    kind: (typeof CHANGE_KINDS)[number];
    actorIndex: number;
    memberIndex: number;
    writes: { deviceIndex: number; isEdit: boolean }[];
}

interface Device {
    client: TestClient;
    member: TestMember;
}

interface ModelMessage {
    id: string;
    sender: Device;
    editCount: number;
    /** Set when the server has the message. They differ for a device whose access changed meanwhile. */
    readers?: { required: Device[]; allowed: Device[] };
}

/** Drives real clients, and tracks who is entitled to each message without asking MLS. */
export async function createSimulation() {
    const org = await createTestOrg();
    const createAdmin = () => org.createMember({ role: "admin" });
    const members = [await createAdmin(), await createAdmin(), await createAdmin()] as const;
    const [owner, ...otherMembers] = members;
    const channelMembers = new Set(members.slice(0, 2));
    const formerMembers = new Set<TestMember>();
    const signIn = async (member: TestMember) => ({
        member,
        client: await signInMlsDevice(member),
    });
    const devices: Device[] = await Promise.all(members.map(signIn));
    const channelId = await createEncryptedChannel(selectItem(devices, 0).client, [members[1].id]);
    const fetchEvents = await createEventReader(owner, channelId);
    const messages: ModelMessage[] = [];
    const copiedSecrets: {
        device: Device;
        canDecrypt: (ciphertext: string) => Promise<boolean>;
    }[] = [];

    const listEntitledDevices = () => devices.filter(({ member }) => channelMembers.has(member));
    const isOnline = ({ client }: Device) => client.platform.network.isOnline();

    async function recordLostAccess(device: Device): Promise<void> {
        copiedSecrets.push({ device, canDecrypt: await copyGroupSecrets(device.client) });
        for (const { readers } of messages) {
            if (readers) readers.required = readers.required.filter((other) => other !== device);
        }
    }

    /** The owner stays in the channel. Any other member can also remove themselves. */
    async function toggleMembership({ actorIndex, memberIndex }: Step): Promise<void> {
        const member = selectItem(otherMembers, memberIndex);
        const actors = listEntitledDevices().filter(isOnline);
        if (actors.length === 0) return;
        const { client } = selectItem(actors, actorIndex);
        if (channelMembers.delete(member)) {
            formerMembers.add(member);
            await Promise.all(
                devices.filter((device) => device.member === member).map(recordLostAccess),
            );
            await getChat(client).channels.removeMember(channelId, member.id);
        } else {
            channelMembers.add(member);
            await addMember(client, channelId, member.id);
        }
    }

    async function applyChange(step: Step): Promise<void> {
        const device = selectItem(devices, step.actorIndex);
        switch (step.kind) {
            case "membership":
                return toggleMembership(step);
            case "network": {
                device.client.setOnline(!isOnline(device));
                return;
            }
            case "restart":
                return device.client.restart();
            case "newDevice":
                devices.push(await signIn(selectItem(members, step.memberIndex)));
                return;
            case "signOut":
                if (device === devices[0]) return;
                devices.splice(devices.indexOf(device), 1);
                await recordLostAccess(device);
                device.client.setOnline(true);
                return device.client.client.signOut();
        }
    }

    async function enqueueWrite({ deviceIndex, isEdit }: Step["writes"][number]): Promise<void> {
        const sender = selectItem(listEntitledDevices(), deviceIndex);
        const actions = getChat(sender.client).messages;
        const ownMessage = messages.findLast(
            (message) => message.sender === sender && message.readers?.required.includes(sender),
        );
        if (isEdit && ownMessage) {
            ownMessage.editCount += 1;
            const body = formatBody(messages.indexOf(ownMessage), ownMessage.editCount);
            await actions.editMessage({ channelId, id: ownMessage.id }, body);
        } else {
            const id = await actions.sendMessage({
                channelId,
                body: formatBody(messages.length, 0),
            });
            messages.push({ id, sender, editCount: 0 });
        }
    }

    /** Runs `change`, waits for the outboxes, and gives the delivered messages their readers. */
    async function settleChange(change: () => Promise<void> | void): Promise<void> {
        const earlierDevices = listEntitledDevices();
        await change();
        await Promise.all(devices.filter(isOnline).map(({ client }) => waitForOutbox(client)));
        const laterDevices = listEntitledDevices();
        const deliveredIds = new Set((await fetchEvents()).map((event) => event.message.id));
        for (const message of messages.filter(({ id }) => deliveredIds.has(id))) {
            message.readers ??= {
                required: laterDevices.filter((device) => earlierDevices.includes(device)),
                allowed: [...earlierDevices, ...laterDevices],
            };
        }
    }

    return {
        channelId,
        copiedSecrets,
        devices,
        fetchEvents,
        formerMembers,
        messages,
        runStep: (step: Step) =>
            settleChange(async () => {
                for (const write of step.writes) await enqueueWrite(write);
                await applyChange(step);
            }),
        reconnectDevices: () =>
            settleChange(() => devices.forEach(({ client }) => client.setOnline(true))),
    };
}

export function formatBody(messageIndex: number, editCount: number): string {
    return `message ${messageIndex}, edit ${editCount}`;
}

function selectItem<Item>(items: readonly Item[], index: number): Item {
    const item = items[index % items.length];
    assert(item, "items is empty");
    return item;
}

/** Uses a session without a client, which is never offline and never joins the group. */
async function createEventReader({ email, password, serverUrl }: TestMember, channelId: string) {
    const api = createPublicApi(serverUrl);
    const { data: tokens } = await api.signIn({ email, password, deviceName: "Observer" });
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    return async (): Promise<ChannelMessageEvent[]> => {
        const { data } = await api.listChannelEvents(channelId, { limit: 200 }, { headers });
        return data.items.filter((event) => "message" in event);
    };
}
