import type { TestClient } from "@kontor/testing/test-client";

import { createTestOrg } from "@kontor/testing/test-org";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp, signInOtherDevice } from "../../../test/render-app";

async function pressEnabledButton(name: RegExp | string): Promise<void> {
    await fireEvent.press(await screen.findByRole("button", { disabled: false, name }));
}

async function openCallsTab() {
    const app = await renderApp(await (await createTestOrg()).createMember());
    await fireEvent.press(await screen.findByRole("tab", { name: "Calls" }));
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
    await startCallOnDevice(caller, channel.id);
    await screen.findByText("Incoming call");
    return app;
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
    await pressEnabledButton("Join a call as a guest");
    await fireEvent.changeText(
        await screen.findByLabelText("Call link"),
        url.replace(/^.*(?=\/call#)/, member.serverUrl),
    );
    await pressEnabledButton("Continue");
    await pressEnabledButton("Use this server");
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
    await pressEnabledButton("Start call");
    await pressEnabledButton("Join call");
    await screen.findByText(/ · 1 of 50/);

    await pressEnabledButton("Minimise");
    await screen.findByRole("button", { name: "Return to Your call" });
    expect(stopAudioSession).not.toHaveBeenCalled();
    await pressEnabledButton("Leave");

    expect(await screen.findByText(/^Call · 1 min/)).toBeVisible();
    expect(stopAudioSession).toHaveBeenCalledTimes(1);
});

test("joins muted, with a link to the settings, when permissions are denied", async () => {
    const { platform } = await openCallsTab();
    jest.spyOn(platform.webRtc, "captureDevice").mockResolvedValue("denied");
    const openSettings = jest.spyOn(platform.links, "openSettings");
    await pressEnabledButton("Start call");
    await pressEnabledButton("Join call");
    await screen.findByRole("button", { name: "You, muted" });

    await pressEnabledButton("Settings");

    expect(screen.getByText("Kontor can’t use your camera or microphone.")).toBeVisible();
    expect(openSettings).toHaveBeenCalled();
});

test("rings for a DM call, and lists the caller after accepting", async () => {
    const { platform } = await receiveDirectCall();
    expect(platform.callAudio.playRingtone).toHaveBeenCalled();

    await pressEnabledButton("Accept");
    await pressEnabledButton("Participants");

    expect(await screen.findByRole("button", { name: /^Sofia Duarte, Host/ })).toBeOnTheScreen();
});

test("shows a declined call in the conversation", async () => {
    await receiveDirectCall();

    await pressEnabledButton("Decline");
    await waitFor(() => expect(screen.queryByText("Incoming call")).toBeNull());
    await pressEnabledButton(/Sofia Duarte/);

    expect(await screen.findByText("Declined call")).toBeOnTheScreen();
});

test("lets a guest wait for admission", async () => {
    await pasteLinkAsGuest(({ session }, callId) =>
        session.api.updateCall(callId, { isAdmissionRequired: true }),
    );

    await fireEvent.changeText(await screen.findByLabelText(/name/i), "F. Bianchi");
    await pressEnabledButton("Join call");

    expect(await screen.findByText("Waiting for the host")).toBeVisible();
});

test("tells a guest that the link was revoked", async () => {
    await pasteLinkAsGuest(({ session }, callId) => session.api.replaceCallLink(callId));

    expect(await screen.findByText("This link was revoked")).toBeVisible();
});
