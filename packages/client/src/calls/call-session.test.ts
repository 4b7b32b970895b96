import type { TestParticipant } from "../../test/call-participants";

import { createFakePlatform } from "@kontor/testing/fake-platform";
import { startMediaClock } from "@kontor/testing/synthetic-media/media-clock";
import { createSyntheticWebRtc } from "@kontor/testing/synthetic-media/web-rtc";
import { expect, onTestFinished, test, vi } from "vitest";

import { createTestCall } from "../../test/call-participants";
import { openCallSession } from "./call-session";
import { joinCallAsGuest } from "./guest-access";
import { createLocalMedia } from "./local-media";

async function startTwoPersonCall() {
    const call = await createTestCall();
    return { ...call, host: await call.joinAsHost(), guest: await call.joinAsGuest() };
}

function findEntry(viewer: TestParticipant, participant: TestParticipant) {
    return viewer.store.getState().room?.participants.find(({ id }) => id === participant.id);
}

function listSources({ store }: TestParticipant) {
    return store.getState().streams.map(({ source }) => source);
}

test("receives audio in both directions", async () => {
    const { guest, host } = await startTwoPersonCall();

    await guest.waitForPacket(host, "microphone");
    await host.waitForPacket(guest, "microphone");
});

test("receives no video that no tile shows", async () => {
    const { guest, host } = await startTwoPersonCall();

    await guest.waitForPacket(host, "microphone");

    expect(listSources(guest)).toEqual(["microphone"]);
});

test("receives the simulcast layer that a tile requests", async () => {
    const { guest, host } = await startTwoPersonCall();

    for (const layer of [0, 2, 1]) {
        guest.setVideos([{ layer, participantId: host.id, source: "camera" }]);

        await guest.waitForPacket(host, "camera", layer);
    }
});

test("receives another camera after a page change", async () => {
    const { guest, host, joinAsGuest } = await startTwoPersonCall();
    const viewer = await joinAsGuest();
    viewer.setVideos([{ layer: 0, participantId: host.id, source: "camera" }]);
    await viewer.waitForPacket(host, "camera");

    viewer.setVideos([{ layer: 1, participantId: guest.id, source: "camera" }]);

    await viewer.waitForPacket(guest, "camera", 1);
    expect(listSources(viewer).filter((source) => source === "camera")).toHaveLength(1);
});

test("receives a screen that is shared a second time", async () => {
    const { guest, host } = await startTwoPersonCall();
    guest.setVideos([{ layer: 2, participantId: host.id, source: "screen" }]);
    await host.localMedia.setScreenOn(true);
    await guest.waitForPacket(host, "screen");
    await host.localMedia.setScreenOn(false);
    await expect.poll(() => listSources(guest)).not.toContain("screen");

    await host.localMedia.setScreenOn(true);

    await guest.waitForPacket(host, "screen");
});

test("stops the capture of a second screen", async () => {
    const { guest, host } = await startTwoPersonCall();
    await host.localMedia.setScreenOn(true);
    await expect.poll(() => findEntry(guest, host)?.isSharingScreen).toBe(true);

    await guest.localMedia.setScreenOn(true);

    await expect.poll(() => guest.localMedia.store.getState().screen).toBeNull();
});

test.each(["denied", "unavailable"] as const)(
    "joins muted and hears the others when the devices are %s",
    async (failure) => {
        const call = await createTestCall();
        const host = await call.joinAsHost();

        const guest = await call.joinAsGuest({ captureDevice: () => Promise.resolve(failure) });

        await guest.waitForPacket(host, "microphone");
        expect(findEntry(guest, guest)).toMatchObject({ isCameraOn: false, isMicrophoneOn: false });
    },
);

test("resumes in the same slot after a network change", async () => {
    const { guest, host } = await startTwoPersonCall();
    guest.setHandRaised(true);

    guest.platform.network.setOnline(false);
    expect(guest.store.getState().phase).toBe("reconnecting");
    await expect.poll(() => findEntry(host, guest)?.isConnected).toBe(false);
    guest.platform.network.setOnline(true);

    await host.waitForPacket(guest, "microphone");
    await guest.waitForPacket(host, "microphone");
    expect(guest.store.getState().room?.participants).toMatchObject([
        { id: host.id },
        { id: guest.id, isHandRaised: true },
    ]);
});

test("closes the call and its devices after three minutes offline", async () => {
    const host = await (await createTestCall()).joinAsHost();
    vi.useFakeTimers({ toFake: ["setTimeout"] });

    host.platform.network.setOnline(false);
    vi.advanceTimersByTime(180_000).useRealTimers();

    expect(host.store.getState()).toMatchObject({ closeCode: "network_error", phase: "closed" });
    await expect
        .poll(host.localMedia.store.getState)
        .toMatchObject({ camera: null, microphone: null });
});

test("frees the slot of a participant who leaves before the socket has opened", async () => {
    const { callId, hostApi, link } = await createTestCall();
    const { roomToken } = await joinCallAsGuest(link, "Guest");
    const clock = startMediaClock();
    onTestFinished(clock.stop);
    const platform = { ...createFakePlatform(), webRtc: createSyntheticWebRtc(clock, vi.fn()) };
    const localMedia = createLocalMedia(platform);

    await openCallSession({ localMedia, platform, roomToken, serverUrl: link.serverUrl }).leave();

    expect((await hostApi.getCall(callId)).data.participantCount).toBe(0);
});

test("keeps the camera off when a switch follows turning it off", async () => {
    const { localMedia } = await (await createTestCall()).joinAsHost();

    await Promise.all([localMedia.setCameraOn(false), localMedia.switchCamera()]);

    expect(localMedia.store.getState().camera).toBeNull();
});

test("turns the microphone off when the host mutes it", async () => {
    const { callId, guest, host, hostApi } = await startTwoPersonCall();
    await host.waitForPacket(guest, "microphone");

    await hostApi.muteCallParticipant(callId, guest.id);

    await expect
        .poll(() => guest.localMedia.store.getState().microphone?.track.enabled)
        .toBe(false);
    await expect.poll(() => listSources(host)).toEqual([]);
});

test("closes the call and its devices when the host removes the participant", async () => {
    const { callId, guest, hostApi } = await startTwoPersonCall();

    await hostApi.removeCallParticipant(callId, guest.id);

    await expect
        .poll(guest.localMedia.store.getState)
        .toMatchObject({ camera: null, microphone: null });
    expect(guest.store.getState()).toMatchObject({
        closeCode: "removed_from_call",
        phase: "closed",
    });
});

test("turns the camera off while the app is in the background", async () => {
    const { guest, host } = await startTwoPersonCall();
    await expect.poll(() => findEntry(host, guest)?.isCameraOn).toBe(true);

    guest.platform.lifecycle.setForeground(false);
    await expect
        .poll(() => findEntry(host, guest))
        .toMatchObject({ isCameraOn: false, isMicrophoneOn: true });
    guest.platform.lifecycle.setForeground(true);

    await expect.poll(() => findEntry(host, guest)?.isCameraOn).toBe(true);
});
