import { createTestClient } from "@kontor/testing/test-client";
import { createTestOrg } from "@kontor/testing/test-org";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { hasMarker, writeMarker } from "../../test/local-data";

async function createSignedOutDevice() {
    const device = await createTestClient();
    onTestFinished(device.close);
    return device;
}

describe("sign-in", () => {
    it("discovers the org of an address", async () => {
        const { email, orgId } = await createMember();
        const { client } = await createSignedOutDevice();

        expect(await client.discover(email)).toMatchObject({ orgId, method: "password" });
    });

    it("accepts an address with capitals and surrounding spaces", async () => {
        const member = await createMember();

        const device = await signInDevice({ ...member, email: ` ${member.email.toUpperCase()} ` });

        expect(device.session).toMatchObject({ userId: member.id, orgId: member.orgId });
    });

    it("rejects a wrong password with the server's code", async () => {
        const { email } = await createMember();
        const { client } = await createSignedOutDevice();

        const result = client.signIn({ email, password: "wrong password" });

        await expect(result).rejects.toMatchObject({ code: "invalid_credentials" });
    });

    it("rejects with network_error while offline", async () => {
        const { email, password } = await createMember();
        const device = await createSignedOutDevice();
        device.setOnline(false);

        const result = device.client.signIn({ email, password });

        await expect(result).rejects.toMatchObject({ code: "network_error" });
    });
});

describe("restart", () => {
    it("restores the session without a network", async () => {
        const device = await signInDevice();
        const { deviceId } = device.session;
        device.setOnline(false);

        await device.restart();

        expect(device.session.deviceId).toBe(deviceId);
    });

    it("restores a changed server address", async () => {
        const device = await createSignedOutDevice();
        await device.client.setServerUrl(" Kontor.Example/ ");

        await device.restart();

        expect(device.client.serverUrlStore.getState()).toBe("https://kontor.example");
    });

    it("ignores tokens that outlived an uninstall", async () => {
        const device = await signInDevice();
        vi.spyOn(device.platform.preferences, "getItem").mockResolvedValue(null);

        await device.restart();

        expect(device.client.store.getState()).toEqual({ status: "signed-out", reason: null });
    });

    it("keeps local data if secure storage is unreadable", async () => {
        const device = await signInDevice();
        await writeMarker(device);
        vi.spyOn(device.platform.logger, "error").mockReturnValue();
        vi.spyOn(device.platform.secureStorage, "getItem").mockRejectedValue(new Error("Locked"));

        await device.restart();

        expect(device.client.store.getState().status).toBe("failed");
        expect(await hasMarker(device)).toBe(true);
    });
});

describe("erasure", () => {
    it.each([true, false])("follows sign-out when isOnline is %s", async (isOnline) => {
        const device = await signInDevice();
        await writeMarker(device);
        device.setOnline(isOnline);

        await device.client.signOut();

        expect(device.client.store.getState()).toEqual({ status: "signed-out", reason: null });
        expect(await hasMarker(device)).toBe(false);
    });

    it("follows the revocation of a device that was offline", async () => {
        const member = await createMember();
        const [device, otherDevice] = [await signInDevice(member), await signInDevice(member)];
        await writeMarker(device);
        device.setOnline(false);
        await otherDevice.session.api.revokeDevice(device.session.deviceId);

        device.setOnline(true);

        await expect.poll(device.client.store.getState).toMatchObject({ reason: "device_revoked" });
        expect(await hasMarker(device)).toBe(false);
    });

    it("follows deactivation", async () => {
        const org = await createTestOrg();
        const adminDevice = await signInDevice(await org.createMember({ role: "admin" }));
        const device = await signInDevice(await org.createMember());
        await writeMarker(device);

        await adminDevice.session.api.deactivateMember(device.session.userId);

        await expect.poll(device.client.store.getState).toMatchObject({ reason: "deactivated" });
        expect(await hasMarker(device)).toBe(false);
    });
});
