// Imports nothing from Node or Vitest, so that it also runs in the Hermes VM.
import type { MlsClient } from "../src/mls/protocol/credentials";
import type { GroupState } from "../src/mls/protocol/group-state";

import { base64 } from "@scure/base";

import { decryptMessage, encryptMessage } from "../src/mls/protocol/application-messages";
import { createCipherSuite } from "../src/mls/protocol/cipher-suite";
import { createGroupInfo, createMemberCommit } from "../src/mls/protocol/create-commit";
import { deserializeGroupState, serializeGroupState } from "../src/mls/protocol/group-state";
import {
    createExternalCommit,
    createInitialState,
    joinByWelcome,
    parseGroupInfo,
} from "../src/mls/protocol/join-group";
import { generateKeyPackage } from "../src/mls/protocol/key-packages";
import { applyCommit, parseCommit } from "../src/mls/protocol/process-commit";

const KEY_PACKAGE_LIFETIME_MS = 3_600_000;

export interface Participant {
    client: MlsClient;
    state: GroupState;
}

export async function createMlsClient(userId: string): Promise<MlsClient> {
    const suite = createCipherSuite();
    const { publicKey, signKey } = await suite.signature.keygen();
    const signatureKey = base64.encode(publicKey);
    return { suite, userId, deviceId: userId, signatureKey, signaturePrivateKey: signKey };
}

/** A group without a server, whose participants are addressed by `userId`. */
export async function createLocalGroup(creatorId: string) {
    const participants = new Map<string, Participant>();

    function getParticipant(userId: string): Participant {
        const participant = participants.get(userId);
        if (!participant) throw new Error(`userId ${userId} is not in the group`);
        return participant;
    }

    function saveState(client: MlsClient, state: GroupState): void {
        const restoredState = deserializeGroupState(client, serializeGroupState(state));
        participants.set(client.userId, { client, state: restoredState });
    }

    function listReceivers(senderId: string): Participant[] {
        return [...participants.values()].filter(({ client }) => client.userId !== senderId);
    }

    async function deliverCommit(senderId: string, commit: string): Promise<void> {
        for (const { client, state } of listReceivers(senderId)) {
            const nextState = await applyCommit(client, state, parseCommit(commit));
            if (nextState) saveState(client, nextState);
            else participants.delete(client.userId);
        }
    }

    const creator = await createMlsClient(creatorId);
    saveState(creator, await createInitialState(creator, "group"));

    return {
        getParticipant,
        listUserIds: () => [...participants.keys()],
        async commitChanges(senderId: string, addedIds: string[], removedIds: string[] = []) {
            const expiresAt = new Date(Date.now() + KEY_PACKAGE_LIFETIME_MS);
            const joiners = await Promise.all(
                addedIds.map(async (userId) => {
                    const client = await createMlsClient(userId);
                    return { client, keyPackage: await generateKeyPackage(client, expiresAt) };
                }),
            );
            const sender = getParticipant(senderId);
            const result = await createMemberCommit(sender.client, sender.state, {
                keyPackages: joiners.map(({ keyPackage }) => keyPackage.publicPackage),
                removedLeafIndexes: removedIds.map(
                    (id) => getParticipant(id).state.privatePath.leafIndex,
                ),
            });
            saveState(sender.client, result.nextState);
            await deliverCommit(senderId, result.commit);
            const groupInfo = parseGroupInfo(result.groupInfo);
            for (const { client, keyPackage } of joiners) {
                saveState(
                    client,
                    await joinByWelcome(client, result.welcome ?? "", groupInfo, keyPackage),
                );
            }
        },
        async joinExternally(userId: string, signerId: string) {
            const signer = getParticipant(signerId);
            const groupInfo = parseGroupInfo(await createGroupInfo(signer.client, signer.state));
            const client = participants.get(userId)?.client ?? (await createMlsClient(userId));
            const { commit, nextState } = await createExternalCommit(client, groupInfo);
            saveState(client, nextState);
            await deliverCommit(userId, commit);
        },
        /** Resolves what each other participant read. */
        async sendMessage(senderId: string, plaintext: string) {
            const sender = getParticipant(senderId);
            const message = { plaintext, authenticatedData: "" };
            const { ciphertext, nextState } = await encryptMessage(
                sender.client,
                sender.state,
                message,
            );
            saveState(sender.client, nextState);
            const transcript: string[] = [];
            for (const { client, state } of listReceivers(senderId)) {
                const result = await decryptMessage(client, state, ciphertext);
                saveState(client, result.nextState);
                transcript.push(`${result.sender.userId} to ${client.userId}: ${result.plaintext}`);
            }
            return transcript;
        },
    };
}

/** Covers a Welcome, an external commit and a removal. Resolves what was read. */
export async function runThreeMemberExchange(): Promise<string[]> {
    const group = await createLocalGroup("anna");
    await group.commitChanges("anna", ["marek"]);
    await group.joinExternally("sofia", "anna");
    const transcript = await group.sendMessage("sofia", "Grüße 👋");
    await group.commitChanges("marek", [], ["anna"]);
    return [...transcript, ...(await group.sendMessage("marek", "hello"))];
}
