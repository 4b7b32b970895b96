import * as LocalAuthentication from "expo-local-authentication";
import * as Notifications from "expo-notifications";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceLock } from "./device-lock";
import { createNotifier } from "./notifier";
import { pushGateway } from "./push-gateway";

jest.mock("expo-local-authentication", () => ({
    authenticateAsync: jest.fn(() => Promise.resolve({ error: "user_cancel", success: false })),
    getEnrolledLevelAsync: jest.fn(),
    SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock("expo-notifications", () => ({
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: () => Promise.resolve({ data: "apns-token", type: "ios" }),
    getLastNotificationResponse: () => ({
        notification: { request: { content: { data: { kind: "mail" } } } },
    }),
    getPermissionsAsync: () =>
        Promise.resolve({ canAskAgain: true, granted: false, status: "denied" }),
    SchedulableTriggerInputTypes: { DATE: "date" },
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));

const isAndroid = Platform.OS === "android";
const PROMPT_TEXTS = { cancelLabel: "Abbrechen", promptMessage: "Kontor entsperren" };

test("treats a permission that can still be requested as undetermined", async () => {
    expect(await createNotifier().getPermission()).toBe("undetermined");
});

test("reports and clears the tap that started the app", () => {
    const listener = jest.fn();

    createNotifier().onTap(listener);

    expect(listener).toHaveBeenCalledWith({ kind: "mail" });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("schedules only future notifications, without null data", async () => {
    const payload = { kind: "reminder", parentId: null, targetId: "event" } as const;
    const reminder = { body: "Handover", id: "event/", payload, title: "Reminder" };
    const date = new Date(Date.now() + 60_000);

    await createNotifier().replaceSchedule([
        { ...reminder, date: new Date(0) },
        { ...reminder, date },
    ]);

    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat()).toEqual([
        {
            content: {
                body: "Handover",
                data: { kind: "reminder", targetId: "event" },
                sound: true,
                title: "Reminder",
            },
            identifier: "event/",
            trigger: { channelId: "reminder", date, type: "date" },
        },
    ]);
});

test("has a push token on iOS only", async () => {
    expect(await pushGateway.register()).toBe(isAndroid ? null : "apns-token");
});

test.each([
    [LocalAuthentication.SecurityLevel.NONE, "unavailable"],
    [LocalAuthentication.SecurityLevel.SECRET, "rejected"],
])("reports a cancelled prompt at security level %d as %s", async (level, expected) => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await deviceLock.authenticate(PROMPT_TEXTS)).toBe(expected);
});

test("replaces the library's English cancel label", async () => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(
        LocalAuthentication.SecurityLevel.SECRET,
    );

    await deviceLock.authenticate(PROMPT_TEXTS);

    expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(PROMPT_TEXTS);
});

test("hides the app switcher preview with the function that the platform supports", async () => {
    await deviceLock.setPreviewHidden(true);

    expect(
        isAndroid
            ? ScreenCapture.preventScreenCaptureAsync
            : ScreenCapture.enableAppSwitcherProtectionAsync,
    ).toHaveBeenCalled();
});
