import type { TestMember } from "@kontor/testing/test-org";

import { createTestOrg } from "@kontor/testing/test-org";
import { expect, it } from "vitest";

import { getChat, sendMessage } from "../../../test/chat";
import { createEncryptedChannel, fetchBodies, signInMlsDevice } from "../../../test/e2e";
import { createMlsClient } from "../../../test/mls-exchange";
import { createPublicApi } from "../../api";
import { generateKeyPackage } from "../../mls/protocol/key-packages";
import { encodeMessage } from "../../mls/protocol/wire-format";

const MEMBER_COUNT = 100;

/** Gives `member` a device that has one key package and never connects. */
async function registerIdleDevice({ email, id, password, serverUrl }: TestMember): Promise<void> {
    const api = createPublicApi(serverUrl);
    const { data: tokens } = await api.signIn({ email, password, deviceName: "Idle phone" });
    const client = { ...(await createMlsClient(id)), deviceId: tokens.deviceId };
    const { publicPackage } = await generateKeyPackage(client, new Date(Date.now() + 3_600_000));
    const keyPackage = encodeMessage({ wireformat: "mls_key_package", keyPackage: publicPackage });
    await api.uploadKeyPackages(
        { keyPackages: [keyPackage], lastResortKeyPackage: null },
        { headers: { Authorization: `Bearer ${tokens.accessToken}` } },
    );
}

it("creates the group of a full channel in steps, and reports their progress", async () => {
    const org = await createTestOrg();
    const anna = await signInMlsDevice(await org.createMember());
    const marek = await signInMlsDevice(await org.createMember());
    const memberIds = [anna.session.userId, marek.session.userId];
    while (memberIds.length < MEMBER_COUNT) {
        const member = await org.createMember();
        await registerIdleDevice(member);
        memberIds.push(member.id);
    }
    const fractions: number[] = [];
    getChat(anna).e2e.progress.store.subscribe(({ tasks }) =>
        fractions.push(...tasks.map((task) => task.fraction)),
    );
    marek.setOnline(false);

    const channelId = await createEncryptedChannel(anna, memberIds);
    await sendMessage(anna, { body: "hello", channelId });
    marek.setOnline(true);

    expect(fractions).toEqual([0.01, 0.33, 0.65, 0.97]);
    expect(await fetchBodies(marek, channelId)).toEqual(["hello"]);
}, 180_000);
