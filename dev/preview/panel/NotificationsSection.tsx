import type { ReactNode } from "react";

import { type FakePushGateway, TEST_PUSH } from "@kontor/testing/fake-push-gateway";
import { useStore } from "zustand";

import { NotificationCard } from "../NotificationBanner";
import { displayNextScheduled, scheduleStore, trayStore } from "../stand-ins/notifier";
import { PanelButton, PanelSection, PanelSwitch } from "./controls";

export function NotificationsSection({ pushGateway }: { pushGateway: FakePushGateway }): ReactNode {
    const { displayed, permission } = useStore(trayStore);
    const reminderCount = useStore(scheduleStore, (schedule) => schedule.length);
    const isAllowed = permission === "granted";
    return (
        <PanelSection
            hint={
                isAllowed
                    ? `Scheduled reminders: ${String(reminderCount)}`
                    : "Sign in and allow notifications to send a test push."
            }
            title="System notifications"
        >
            <PanelSwitch label="Allow notifications" onChange={setPermission} value={isAllowed} />
            {isAllowed && (
                <PanelButton
                    label="Send a test push"
                    onClick={() => pushGateway.emitPush(TEST_PUSH)}
                />
            )}
            {isAllowed && reminderCount > 0 && (
                <PanelButton label="Show the next reminder now" onClick={displayNextScheduled} />
            )}
            {displayed.map((notification) => (
                <NotificationCard key={notification.id} notification={notification} />
            ))}
        </PanelSection>
    );
}

function setPermission(isAllowed: boolean): void {
    trayStore.setState({ permission: isAllowed ? "granted" : "denied" });
    // On a phone, the app returns from the system settings to the foreground.
    window.dispatchEvent(new Event("visibilitychange"));
}
