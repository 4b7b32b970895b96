import type { TestServer } from "@kontor/testing/server";
import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import { createTestOrg } from "@kontor/testing/test-org";
import { assert } from "vitest";

import { decryptMessage, deserializeGroupState } from "../src/mls";
import { getChat, readBodies } from "./chat";
import { signInDevice } from "./clients";
import { createMlsClient } from "./mls-exchange";

/** Does what the client does on each connection: it catches up, then joins and commits. */
export async function syncDevice(device: TestClient): Promise<void> {
    await getChat(device).catchUp.run();
    await getChat(device).e2e.maintainGroups();
}

/** Resolves when the device has published its key packages and joined its member's groups. */
export async function signInMlsDevice(member: TestMember): Promise<TestClient> {
    const device = await signInDevice(member);
    await syncDevice(device);
    return device;
}

/** Creates an org in which the admin `anna` has created an E2E channel with `marek`. */
export async function createEncryptedChat(server?: TestServer) {
    const org = await createTestOrg(server?.url);
    const members = {
        anna: await org.createMember({ role: "admin" }),
        marek: await org.createMember(),
    };
    const anna = await signInMlsDevice(members.anna);
    const marek = await signInMlsDevice(members.marek);
    const channelId = await createEncryptedChannel(anna, [members.marek.id]);
    await syncDevice(marek);
    return { anna, channelId, marek, members, org };
}

export async function createEncryptedChannel(creator: TestClient, memberIds: string[]) {
    const { channels, e2e } = getChat(creator);
    const channelId = await channels.createChannel({ memberIds, name: "ward-4", e2e: true });
    await e2e.updateGroup(channelId);
    return channelId;
}

export async function addMember(actor: TestClient, channelId: string, userId: string) {
    await getChat(actor).channels.addMembers(channelId, [userId]);
    await getChat(actor).e2e.updateGroup(channelId);
}

export async function removeMember(actor: TestClient, channelId: string, userId: string) {
    await getChat(actor).channels.removeMember(channelId, userId);
    await getChat(actor).e2e.updateGroup(channelId);
}

export async function fetchBodies(device: TestClient, channelId: string) {
    await getChat(device).catchUp.run();
    return readBodies(device, channelId);
}

export async function fetchEpoch({ session }: TestClient, channelId: string) {
    return (await session.api.getMlsGroup(channelId)).data.version?.epoch;
}

export async function fetchCiphertext({ session }: TestClient, messageId: string) {
    const { ciphertext } = (await session.api.getMessage(messageId)).data;
    assert(ciphertext, `messageId ${messageId} has no ciphertext`);
    return ciphertext;
}

/** Copies the device's group secrets, and resolves a check of whether they open a ciphertext. */
export async function copyGroupSecrets({ session }: TestClient) {
    const row = await session.database.selectFrom("mlsGroups").select("state").executeTakeFirst();
    const client = await createMlsClient(session.userId);
    const state = row?.state && deserializeGroupState(client, row.state);
    return async (ciphertext: string) =>
        state ? decryptMessage(client, state, ciphertext).then(Boolean, () => false) : false;
}
