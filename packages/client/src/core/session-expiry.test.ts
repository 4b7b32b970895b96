import { startServer } from "@kontor/testing/server";
import { advanceServerClock } from "@kontor/testing/server-clock";
import { createTestOrg } from "@kontor/testing/test-org";
import { waitUntil } from "@kontor/testing/wait-until";
import { afterAll, describe, expect, it, vi } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { hasMarker, writeMarker } from "../../test/local-data";

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const server = await startServer();
afterAll(server.stop);

describe("an expired access token", () => {
    it("is refreshed once for concurrent requests", async () => {
        const { session, platform } = await signInDevice(await createMember(server));
        const setItem = vi.spyOn(platform.secureStorage, "setItem");
        platform.network.setOnline(false); // Closes the socket only.
        await advanceServerClock(server, HOUR_MS);

        await Promise.all([
            session.api.listDevices(session.userId),
            session.api.listDevices(session.userId),
        ]);

        expect(setItem.mock.calls.filter(([key]) => key === "account")).toHaveLength(1);
    });

    it("is refreshed when the server refuses the socket", async () => {
        const device = await signInDevice(await createMember(server));
        await advanceServerClock(server, HOUR_MS);

        await device.restart();

        await expect.poll(device.session.realtime.store.getState).toBe("connected");
    });
});

describe("an expired session", () => {
    async function expireSession() {
        const org = await createTestOrg(server.url);
        const member = await org.createMember();
        const device = await signInDevice(member);
        const { deviceId } = device.session;
        await writeMarker(device);
        device.setOnline(false);
        await advanceServerClock(server, YEAR_MS);
        device.setOnline(true);
        await waitUntil(() => device.client.store.getState().status === "signed-out");
        return { org, member, device, deviceId };
    }

    it("is still reported after a restart", async () => {
        const { device } = await expireSession();

        await device.restart();

        expect(device.client.store.getState()).toMatchObject({ reason: "session_expired" });
    });

    it("keeps local data for the same member", async () => {
        const { member, device } = await expireSession();

        await device.client.signIn({ email: member.email, password: member.password });

        expect(await hasMarker(device)).toBe(true);
    });

    it("erases local data on a restart after the device was revoked", async () => {
        const { member, device, deviceId } = await expireSession();
        await (await signInDevice(member)).session.api.revokeDevice(deviceId);

        await device.restart();

        await expect.poll(device.client.store.getState).toMatchObject({ reason: "device_revoked" });
        expect(await hasMarker(device)).toBe(false);
    });

    it("erases local data in the foreground after the member was deactivated", async () => {
        const { org, member, device } = await expireSession();
        device.platform.lifecycle.setForeground(false);
        const admin = await signInDevice(await org.createMember({ role: "admin" }));
        await admin.session.api.deactivateMember(member.id);

        device.platform.lifecycle.setForeground(true);

        await expect.poll(device.client.store.getState).toMatchObject({ reason: "deactivated" });
        expect(await hasMarker(device)).toBe(false);
    });

    it("erases local data for another member", async () => {
        const { device } = await expireSession();
        const { email, password } = await createMember(server);

        await device.client.signIn({ email, password });

        expect(await hasMarker(device)).toBe(false);
    });

    it("erases local data for the successor of an erased member at the same address", async () => {
        const { org, member, device } = await expireSession();
        const { session: admin } = await signInDevice(await org.createMember({ role: "admin" }));
        await admin.api.deactivateMember(member.id);
        await admin.api.eraseMember(member.id, { heirId: admin.userId });
        const { email, password } = await org.createMember({ email: member.email });

        await device.client.signIn({ email, password });

        expect(await hasMarker(device)).toBe(false);
    });

    it("erases local data for another server address", async () => {
        const { member, device } = await expireSession();
        await device.client.setServerUrl(server.url);

        await device.client.signIn({ email: member.email, password: member.password });

        expect(await hasMarker(device)).toBe(false);
    });
});
