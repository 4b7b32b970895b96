import fc from "fast-check";
import { joinGroupExternal } from "ts-mls/createCommit.js";
import { initializeEpoch } from "ts-mls/keySchedule.js";
import { expect, it, onTestFinished, vi } from "vitest";

import {
    createLocalGroup,
    createMlsClient,
    runThreeMemberExchange,
} from "../../../test/mls-exchange";
import { createGroupInfo, createMemberCommit } from "./create-commit";
import { createCredential } from "./credentials";
import { CLIENT_CONFIG } from "./group-state";
import { parseGroupInfo } from "./join-group";
import { generateKeyPackage } from "./key-packages";
import { applyCommit, parseCommit } from "./process-commit";
import { createScheduler } from "./scheduler";
import { encodeMessage } from "./wire-format";

it("exchanges messages among three members without crypto.subtle", async () => {
    vi.stubGlobal("crypto", { getRandomValues: crypto.getRandomValues.bind(crypto) });
    onTestFinished(() => void vi.unstubAllGlobals());

    expect(await runThreeMemberExchange()).toEqual([
        "sofia to anna: Grüße 👋",
        "sofia to marek: Grüße 👋",
        "marek to sofia: hello",
    ]);
});

it("lets timers run during a long series of operations", async () => {
    const runOperation = createScheduler();
    await runOperation(() => null);
    const handleTimer = vi.fn();
    setTimeout(handleTimer, 0);

    for (let index = 0; index < 1_000_000 && handleTimer.mock.calls.length === 0; index += 1) {
        await runOperation(() => null);
    }

    expect(handleTimer).toHaveBeenCalled();
});

it("removes a member whose leaf an Add of the same commit reuses", async () => {
    const group = await createLocalGroup("anna");
    await group.commitChanges("anna", ["marek", "sofia"]);

    await group.commitChanges("anna", ["jonas"], ["marek"]);

    expect(group.listUserIds()).toEqual(["anna", "sofia", "jonas"]);
});

it("joins a tree whose parent nodes list different unmerged leaves", async () => {
    const group = await createLocalGroup("a");
    await group.commitChanges("a", ["b", "c", "d", "e"]);
    await group.commitChanges("a", [], ["d"]);

    await group.commitChanges("a", ["f", "g"]);

    expect(await group.sendMessage("g", "hello")).toHaveLength(5);
});

it("keeps the next epoch from a removed member when the committer is left alone", async () => {
    const group = await createLocalGroup("anna");
    await group.commitChanges("anna", ["marek"]);
    const marek = group.getParticipant("marek");

    await group.commitChanges("anna", [], ["marek"]);

    const { groupContext, keySchedule } = group.getParticipant("anna").state;
    const { kdf } = marek.client.suite;
    const zeros = new Uint8Array(kdf.size);
    const { initSecret } = marek.state.keySchedule;
    const derivedEpoch = await initializeEpoch(initSecret, zeros, groupContext, zeros, kdf);
    expect(derivedEpoch.keySchedule.initSecret).not.toEqual(keySchedule.initSecret);
});

it("refuses a commit that changes its sender's identity", async () => {
    const group = await createLocalGroup("anna");
    await group.commitChanges("anna", ["marek"]);
    const anna = group.getParticipant("anna");
    const marek = group.getParticipant("marek");
    const [ownNode] = anna.state.ratchetTree;
    if (ownNode?.nodeType === "leaf") {
        ownNode.leaf.credential = createCredential({ ...anna.client, userId: "sofia" });
    }

    const changes = { keyPackages: [], removedLeafIndexes: [] };
    const { commit } = await createMemberCommit(anna.client, anna.state, changes);

    await expect(applyCommit(marek.client, marek.state, parseCommit(commit))).rejects.toThrow(
        "replaces leafIndex 0",
    );
});

it("refuses an external commit that removes another device", async () => {
    const group = await createLocalGroup("anna");
    await group.commitChanges("anna", ["marek"]);
    const { client, state } = group.getParticipant("marek");
    const { groupInfo, tree } = parseGroupInfo(await createGroupInfo(client, state));
    const keys = await generateKeyPackage(await createMlsClient("sofia"), new Date());
    const keyPackageEqualityConfig = {
        compareKeyPackages: () => true,
        compareKeyPackageToLeafNode: () => true,
    };

    const { publicMessage } = await joinGroupExternal(
        groupInfo,
        keys.publicPackage,
        keys.privatePackage,
        true,
        client.suite,
        tree,
        { ...CLIENT_CONFIG, keyPackageEqualityConfig },
    );

    const commit = parseCommit(encodeMessage({ wireformat: "mls_public_message", publicMessage }));
    await expect(applyCommit(client, state, commit)).rejects.toThrow("replaces leafIndex 0");
});

it("keeps every member in one epoch through random membership changes", async () => {
    const changeArbitrary = fc.record({
        senderIndex: fc.nat(),
        addedCount: fc.nat(3),
        removedCount: fc.nat(2),
        isExternal: fc.boolean(),
    });
    const property = fc.asyncProperty(
        fc.array(changeArbitrary, { minLength: 10, maxLength: 10 }),
        async (changes) => {
            const group = await createLocalGroup("creator");
            for (const [step, change] of changes.entries()) {
                const userIds = group.listUserIds();
                const [senderId = ""] = userIds.splice(change.senderIndex % userIds.length, 1);
                const addedIds = Array.from(
                    { length: change.addedCount },
                    (_, index) => `${step}.${index}`,
                );
                await group.commitChanges(
                    senderId,
                    addedIds,
                    userIds.splice(0, change.removedCount),
                );
                if (change.isExternal) await group.joinExternally(`${step}`, senderId);

                const receiverCount = userIds.length + addedIds.length + Number(change.isExternal);
                expect(await group.sendMessage(senderId, "hello")).toHaveLength(receiverCount);
            }
        },
    );

    await fc.assert(property, { seed: 9420, numRuns: 1, endOnFailure: true });
});
