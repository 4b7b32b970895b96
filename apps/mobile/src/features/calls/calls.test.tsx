import type { TestClient } from "@kontor/testing/test-client";

import { createLocalMedia, openCallSession } from "@kontor/client/calls";
import { createTestOrg } from "@kontor/testing/test-org";
import { screen, waitFor } from "@testing-library/react-native";

import { createFakeAppPlatform } from "../../../test/fake-app-platform";
import { fillField, pressButton, pressControl } from "../../../test/interactions";
import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function openCallsTab() {
    const app = await renderApp(await (await createTestOrg()).createMember());
    await pressControl("tab", "Calls");
    await screen.findByText("No calls yet");
    return app;
}

async function startCallOnDevice({ session }: TestClient, channelId?: string): Promise<string> {
    const { id: callId } = (await session.api.createCall({ channelId })).data;
    await session.realtime.request("call:join", { callId });
    return callId;
}

async function receiveDirectCall() {
    const org = await createTestOrg();
    const callee = await org.createMember();
    const caller = await signInOtherDevice(await org.createMember({ displayName: "Sofia Duarte" }));
    const app = await renderApp(callee);
    const channel = (await caller.session.api.openDirectMessage({ userId: callee.id })).data;
    const callId = await startCallOnDevice(caller, channel.id);
    await screen.findByText("Incoming call");
    return { ...app, caller, callId };
}

async function leaveCallOnDevice(
    { platform: devicePlatform, session }: TestClient,
    callId: string,
) {
    const { roomToken } = await session.realtime.request("call:join", { callId });
    const platform = createFakeAppPlatform(devicePlatform);
    const localMedia = createLocalMedia(platform);
    const call = openCallSession({ localMedia, platform, roomToken, serverUrl: session.serverUrl });
    await waitFor(() => expect(call.store.getState().room).toBeTruthy());
    await call.leave();
}

async function pasteLinkAsGuest(
    prepareCall: (host: TestClient, callId: string) => Promise<unknown>,
) {
    const member = await (await createTestOrg()).createMember();
    const host = await signInOtherDevice(member);
    const callId = await startCallOnDevice(host);
    const { url } = (await host.session.api.getCallLink(callId)).data;
    await prepareCall(host, callId);
    await renderApp();
    await pressButton("Join a call as a guest");
    await fillField("Call link", url.replace(/^.*(?=\/call#)/, member.serverUrl));
    await pressButton("Continue");
    await pressButton("Use this server");
}

test("cannot start a call offline", async () => {
    const { setOnline } = await openCallsTab();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Start call" })).toBeDisabled();
});

test("keeps a minimised call and its audio session until the member leaves", async () => {
    const { platform } = await openCallsTab();
    const stopAudioSession = jest.fn();
    jest.mocked(platform.callAudio.startSession).mockReturnValue(stopAudioSession);
    await pressButton("Start call");
    await pressButton("Join call");
    await screen.findByText(/ · 1 of 50/);

    await pressButton("Minimise");
    await screen.findByRole("button", { name: "Return to Your call" });
    expect(stopAudioSession).not.toHaveBeenCalled();
    await pressButton("Leave");

    expect(await screen.findByText(/^Call · 1 min/)).toBeVisible();
    expect(stopAudioSession).toHaveBeenCalledTimes(1);
});

test("joins muted, with a link to the settings, when permissions are denied", async () => {
    const { platform } = await openCallsTab();
    jest.spyOn(platform.webRtc, "captureDevice").mockResolvedValue("denied");
    const openSettings = jest.spyOn(platform.links, "openSettings");
    await pressButton("Start call");
    await pressButton("Join call");
    await screen.findByRole("button", { name: "You, muted" });

    await pressButton("Settings");

    expect(screen.getByText("Kontor can’t use your camera or microphone.")).toBeVisible();
    expect(openSettings).toHaveBeenCalled();
});

test("rings for a DM call, and lists the caller after accepting", async () => {
    const { platform } = await receiveDirectCall();
    expect(platform.callAudio.playRingtone).toHaveBeenCalled();

    await pressButton("Accept");
    await pressButton("Participants");

    expect(await screen.findByRole("button", { name: /^Sofia Duarte, Host/ })).toBeOnTheScreen();
});

test("tells the remaining member of a DM call that nobody else is there", async () => {
    const { caller, callId } = await receiveDirectCall();
    await pressButton("Accept");
    await screen.findByText(/ · 2 of 50/);

    await leaveCallOnDevice(caller, callId);

    expect(await screen.findByText("You’re the only one here.")).toBeOnTheScreen();
});

test("shows a declined call in the conversation", async () => {
    await receiveDirectCall();

    await pressButton("Decline");
    await waitFor(() => expect(screen.queryByText("Incoming call")).toBeNull());
    await pressButton(/Sofia Duarte/);

    expect(await screen.findByText("Declined call")).toBeOnTheScreen();
});

test("lets a guest wait for admission", async () => {
    await pasteLinkAsGuest(({ session }, callId) =>
        session.api.updateCall(callId, { isAdmissionRequired: true }),
    );

    await fillField(/name/i, "F. Bianchi");
    await pressButton("Join call");

    expect(await screen.findByText("Waiting for the host")).toBeVisible();
});

test("tells a guest that the link was revoked", async () => {
    await pasteLinkAsGuest(({ session }, callId) => session.api.replaceCallLink(callId));

    expect(await screen.findByText("This link was revoked")).toBeVisible();
});
