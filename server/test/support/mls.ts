import type { ClientState, KeyPackage, MlsMessageContent, Proposal } from "ts-mls";

import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import * as mls from "ts-mls";

const suite = await mls.getCiphersuiteImpl(
    mls.getCiphersuiteFromName("MLS_128_DHKEMX25519_AES128GCM_SHA256_Ed25519"),
);

/** Each package has a new signature key. `upload` is the request body that publishes it. */
export async function generateKeyPackage({ caller }: TestMember) {
    const identity = Buffer.from(`${caller.userId}/${caller.deviceId}`);
    const keys = await mls.generateKeyPackage(
        { credentialType: "basic", identity },
        mls.defaultCapabilities(),
        mls.defaultLifetime,
        [],
        suite,
    );
    const keyPackage = encodeMessage({
        keyPackage: keys.publicPackage,
        wireformat: "mls_key_package",
    });
    return { ...keys, upload: { keyPackages: [keyPackage], lastResortKeyPackage: null } };
}

export async function publishKeyPackage(member: TestMember) {
    const keys = await generateKeyPackage(member);
    await member.http.post("/mls/key-packages").send(keys.upload).expect(204);
    return keys;
}

/** Creates an E2E channel whose group holds only the creator's device. */
export async function createEncryptedChannel(creator: TestMember, members: TestMember[] = []) {
    const fields = { e2e: true, memberIds: members.map(({ id }) => id), name: "ward-4" };
    const channelId: string = (await creator.http.post("/channels").send(fields).expect(200)).body
        .id;
    const { privatePackage, publicPackage } = await publishKeyPackage(creator);
    const groupId = Buffer.from(`${channelId}/${randomUUID()}`);
    const { body, state } = await createCommit(
        await mls.createGroup(groupId, publicPackage, privatePackage, [], suite),
    );
    await creator.http
        .post(`/channels/${channelId}/mls/commits`)
        .send({ ...body, baseVersion: null })
        .expect(200);
    return { channelId, state };
}

export function proposeAdd(keyPackage: KeyPackage): Proposal {
    return { add: { keyPackage }, proposalType: "add" };
}

export async function createCommit(state: ClientState, extraProposals: Proposal[] = []) {
    const { commit, newState, welcome } = await mls.createCommit(
        { cipherSuite: suite, state },
        { extraProposals, wireAsPublicMessage: true },
    );
    const groupInfo = await mls.createGroupInfoWithExternalPubAndRatchetTree(newState, [], suite);
    const { epoch, groupId } = state.groupContext;
    const body = {
        baseVersion: { epoch: Number(epoch), mlsGroupId: Buffer.from(groupId).toString() },
        commit: encodeMessage(commit),
        groupInfo: encodeMessage({ groupInfo, wireformat: "mls_group_info" }),
        welcome: welcome ? encodeMessage({ welcome, wireformat: "mls_welcome" }) : null,
    };
    return { body, state: newState };
}

export async function createCiphertext(state: ClientState): Promise<string> {
    const { privateMessage } = await mls.createApplicationMessage(
        state,
        Buffer.from("hello"),
        suite,
    );
    return encodeMessage({ privateMessage, wireformat: "mls_private_message" });
}

function encodeMessage(message: MlsMessageContent): string {
    return Buffer.from(mls.encodeMlsMessage({ ...message, version: "mls10" })).toString("base64");
}
