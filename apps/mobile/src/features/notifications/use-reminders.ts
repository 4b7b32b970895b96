import { useStoredOccurrences } from "@kontor/client/calendar";
import { listReminders } from "@kontor/client/notifications";
import { runInBackground } from "@kontor/client/platform";
import { useEffect } from "react";

import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { useNotificationText } from "./use-notification-text";

/** Hands the next reminders to the operating system, which displays them even if the app is closed. */
export function useReminders(): void {
    const platform = usePlatform();
    // Its identity also changes on each return to the foreground, which refills the schedule.
    const occurrences = useStoredOccurrences();
    const formatText = useNotificationText();
    const isEnabled = !usePreferences().disabledNotificationKinds.includes("reminder");

    useEffect(() => {
        if (occurrences === null) return;
        const reminders = isEnabled ? listReminders(occurrences, new Date()) : [];
        const schedule = reminders.map(({ details, ...reminder }) => ({
            ...reminder,
            ...formatText("reminder", details),
        }));
        runInBackground(
            platform,
            "Scheduling reminders",
            platform.notifier.replaceSchedule(schedule),
        );
    }, [formatText, isEnabled, occurrences, platform]);
}
