import type { TestMember } from "@kontor/testing/test-org";

import type { FakeAppPlatform } from "../../../test/fake-app-platform";

import { TEST_PUSH } from "@kontor/testing/fake-push-gateway";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestChannel } from "../../../test/chat-fixtures";
import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";

async function renderWithPermission(
    member: TestMember,
    prepare?: (platform: FakeAppPlatform) => void,
) {
    const { platform } = await renderApp(member, (device) => {
        jest.mocked(device.notifier.getPermission).mockResolvedValue("granted");
        prepare?.(device);
    });
    await waitFor(() => expect(platform.notifier.replaceSchedule).toHaveBeenCalled());
    return platform;
}

async function openSettings() {
    await pressControl("tab", /More/);
    await pressButton(/Settings/);
}

/** Ends with a test push, whose display proves that earlier notifications were handled. */
async function listDisplayedTitles({ notifier, pushGateway }: FakeAppPlatform) {
    const listTitles = () => jest.mocked(notifier.display).mock.calls.map(([{ title }]) => title);
    pushGateway.emitPush(TEST_PUSH);
    await waitFor(() => expect(listTitles()).toContain("Test notification"));
    return listTitles();
}

test("requests the permission only when the member accepts the offer", async () => {
    const { platform } = await renderApp((await createTestChannel()).anna);
    await screen.findByText("Turn on notifications");
    expect(platform.notifier.requestPermission).not.toHaveBeenCalled();

    await pressButton(/Turn on notifications/);

    expect(platform.notifier.requestPermission).toHaveBeenCalled();
});

test("displays a message of the open conversation only in the background", async () => {
    const { anna, sendAsMarek } = await createTestChannel();
    const { lifecycle, notifier } = await renderWithPermission(anna);
    await pressButton(/handover/);
    await sendAsMarek("first");
    await screen.findByText("first");

    await act(() => lifecycle.setForeground(false));
    await sendAsMarek("second");

    await waitFor(() => expect(notifier.display).toHaveBeenCalled());
    expect(jest.mocked(notifier.display).mock.calls).toMatchObject([
        [{ body: "second", title: "Marek Kowalski in #handover" }],
    ]);
});

test("opens the item of the tap that started the app", async () => {
    const { anna, channelId } = await createTestChannel();

    await renderWithPermission(anna, ({ notifier }) => {
        jest.mocked(notifier.onTap).mockImplementationOnce((listener) => {
            listener({ channelId, kind: "call", targetId: "call" });
            return jest.fn();
        });
    });

    expect(await screen.findByLabelText("Message #handover")).toBeOnTheScreen();
});

test("does not display a kind that is switched off", async () => {
    const platform = await renderWithPermission((await createTestChannel()).anna);
    await openSettings();
    await pressButton(/Choose what interrupts you/);
    await pressControl("switch", /Event reminders/);

    platform.pushGateway.emitPush({ kind: "reminder", targetId: "event" });

    expect(await listDisplayedTitles(platform)).toEqual(["Test notification"]);
});

test("keeps the socket open with the foreground service", async () => {
    const { foregroundService } = await renderWithPermission((await createTestChannel()).anna);

    expect(jest.mocked(foregroundService.startActivity).mock.calls).toMatchObject([
        [{ types: ["remoteMessaging"] }],
    ]);
});

test("says that background alerts are unavailable without a service or a gateway", async () => {
    await renderWithPermission((await createTestChannel()).anna, ({ foregroundService }) => {
        foregroundService.isAvailable = false;
    });

    await openSettings();

    expect(await screen.findByText(/Background alerts are unavailable/)).toBeOnTheScreen();
});
