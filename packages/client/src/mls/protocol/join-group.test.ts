import { createCommit } from "ts-mls/createCommit.js";
import { assert, expect, it } from "vitest";

import { createLocalGroup, createMlsClient } from "../../../test/mls-exchange";
import { createGroupInfo } from "./create-commit";
import { createInitialState, joinByWelcome, parseGroupInfo } from "./join-group";
import { generateKeyPackage } from "./key-packages";
import { encodeMessage } from "./wire-format";

async function createJoiner() {
    const joiner = await createMlsClient("marek");
    const keys = await generateKeyPackage(joiner, new Date(Date.now() + 3_600_000));

    /** Each call uses a new signature key for the same `userId`. */
    async function createWelcome({ ratchetTreeExtension = false } = {}) {
        const client = await createMlsClient("anna");
        const { newState, welcome } = await createCommit(
            { state: await createInitialState(client, "group"), cipherSuite: client.suite },
            {
                extraProposals: [{ proposalType: "add", add: { keyPackage: keys.publicPackage } }],
                ratchetTreeExtension,
            },
        );
        assert(welcome);
        return {
            groupInfo: parseGroupInfo(await createGroupInfo(client, newState)),
            welcome: encodeMessage({ wireformat: "mls_welcome", welcome }),
        };
    }

    return { createWelcome, joiner, keys };
}

it("refuses a Welcome that carries another tree than the checked one", async () => {
    const { createWelcome, joiner, keys } = await createJoiner();
    const { groupInfo } = await createWelcome();
    const { welcome } = await createWelcome({ ratchetTreeExtension: true });

    await expect(joinByWelcome(joiner, welcome, groupInfo, keys)).rejects.toThrow("ratchet_tree");
});

it("refuses a Welcome to another group than the checked one", async () => {
    const { createWelcome, joiner, keys } = await createJoiner();
    const { groupInfo, welcome } = await createWelcome();

    const state = joinByWelcome(joiner, welcome, { ...groupInfo, mlsGroupId: "other" }, keys);

    await expect(state).rejects.toThrow("is not of the group");
});

it.each([2, 3])("replaces the last of %i leaves by external commit", async (leafCount) => {
    const group = await createLocalGroup("1");
    await group.commitChanges("1", ["2", "3"].slice(0, leafCount - 1));
    const userId = String(leafCount);

    await group.joinExternally(userId, "1");

    await group.commitChanges(userId, ["sofia"]);
    expect(await group.sendMessage("sofia", "hello")).toHaveLength(leafCount);
});
