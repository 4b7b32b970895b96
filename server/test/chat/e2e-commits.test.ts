import type { Proposal } from "ts-mls";

import { expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { claimKeyPackages } from "../../src/modules/mls/index.ts";
import { connectMember, requestSend } from "../support/chat.ts";
import { addDevice, createMember } from "../support/members.ts";
import {
    createCiphertext,
    createCommit,
    createEncryptedChannel,
    generateKeyPackage,
    proposeAdd,
    publishKeyPackage,
} from "../support/mls.ts";
import { startTestServer } from "../support/test-server.ts";

const REMOVE_SECOND_LEAF: Proposal = { proposalType: "remove", remove: { removed: 1 } };

const server = await startTestServer();

/** Marek is a member of the channel, and his device is not in the group yet. */
async function createGroup() {
    const anna = await connectMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const group = await createEncryptedChannel(anna, [marek]);
    const { channelId } = group;
    return {
        addMarek: proposeAdd((await publishKeyPackage(marek)).publicPackage),
        marek,
        /** Resolves the error code, if any. */
        submitCommit: async (proposals: Proposal[], sender = anna.http) => {
            const { body, state } = await createCommit(group.state, proposals);
            const response = await sender.post(`/channels/${channelId}/mls/commits`).send(body);
            if (response.ok) {
                group.state = state;
            }
            return response.body.code;
        },
        sendCiphertext: async () =>
            requestSend(anna, {
                body: undefined,
                channelId,
                ciphertext: await createCiphertext(group.state),
            }),
    };
}

test("refuses to add the device of a non-member", async () => {
    const { marek, submitCommit } = await createGroup();
    const keys = await publishKeyPackage(await createMember(server, { orgId: marek.orgId }));

    expect(await submitCommit([proposeAdd(keys.publicPackage)])).toBe("invalid_commit");
});

test("refuses to add a revoked device", async () => {
    const { addMarek, marek, submitCommit } = await createGroup();
    await marek.http.post("/auth/logout").expect(204);

    expect(await submitCommit([addMarek])).toBe("invalid_commit");
});

test("refuses to add a device under another key than its registered one", async () => {
    const { marek, submitCommit } = await createGroup();
    const keys = await generateKeyPackage(marek);

    expect(await submitCommit([proposeAdd(keys.publicPackage)])).toBe("invalid_commit");
});

test("refuses to remove a member's active device", async () => {
    const { addMarek, submitCommit } = await createGroup();
    await submitCommit([addMarek]);

    expect(await submitCommit([REMOVE_SECOND_LEAF])).toBe("invalid_commit");
});

test("refuses a commit from the leaf of another device", async () => {
    const { marek, submitCommit } = await createGroup();

    expect(await submitCommit([], marek.http)).toBe("invalid_commit");
});

test("refuses sends from a sign-out until the commit that removes the device", async () => {
    const { addMarek, marek, sendCiphertext, submitCommit } = await createGroup();
    await submitCommit([addMarek]);

    await marek.http.post("/auth/logout").expect(204);
    expect(await sendCiphertext()).toEqual({ code: "stale_epoch", ok: false });

    await submitCommit([REMOVE_SECOND_LEAF]);
    expect(await sendCiphertext()).toMatchObject({ ok: true });
});

test("gives a key package to one of several concurrent claims", async () => {
    const marek = await createMember(server);
    const { upload } = await publishKeyPackage(marek);

    const claims = await Promise.all(
        Array.from({ length: 5 }, () => claimKeyPackages(server.context, [marek.caller.deviceId])),
    );

    expect(claims.flat()).toEqual(upload.keyPackages);
});

test("gives out no key package after 90 days", async () => {
    const marek = await createMember(server);
    await publishKeyPackage(marek);

    server.clock.advance(90 * DAY_MS);

    expect(await claimKeyPackages(server.context, [marek.caller.deviceId])).toEqual([]);
});

test("refuses a second signature key for a device", async () => {
    const marek = await createMember(server);
    await publishKeyPackage(marek);
    const { upload } = await generateKeyPackage(marek);

    const response = await marek.http.post("/mls/key-packages").send(upload);

    expect(response.body.code).toBe("device_key_changed");
});

test("refuses the key package of another device", async () => {
    const marek = await createMember(server);
    const { upload } = await generateKeyPackage(await addDevice(server, marek));

    const response = await marek.http.post("/mls/key-packages").send(upload);

    expect(response.body.code).toBe("invalid_request");
});
