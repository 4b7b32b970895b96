import type { FakeDeviceCalendar } from "@kontor/testing/fake-device-calendar";
import type { ReactNode } from "react";

import dayjs from "dayjs";
import { useDeferredValue } from "react";
import { useStore } from "zustand";

import { PanelSection, PanelSwitch } from "./controls";

const MAX_LISTED_EVENT_COUNT = 50;

export function CalendarSection({ calendar }: { calendar: FakeDeviceCalendar }): ReactNode {
    const isAllowed = useStore(calendar.store, (state) => state.isAllowed);
    const events = useDeferredValue(useStore(calendar.store, (state) => state.events));
    const todayStart = dayjs().startOf("day").toISOString();
    const listedEvents = events
        ?.filter(({ end }) => end > todayStart)
        .slice(0, MAX_LISTED_EVENT_COUNT);
    return (
        <PanelSection
            hint={
                events
                    ? `Events in the Kontor calendar: ${String(events.length)}`
                    : "This device has no Kontor calendar."
            }
            title="Device calendar"
        >
            <PanelSwitch
                label="Allow calendar access"
                onChange={(value) => calendar.store.setState({ isAllowed: value })}
                value={isAllowed}
            />
            <ul className="max-h-48 overflow-y-auto text-body empty:hidden">
                {listedEvents?.map(({ id, isAllDay, start, title }) => (
                    <li key={id}>
                        {dayjs(start).format(isAllDay ? "YYYY-MM-DD" : "YYYY-MM-DD HH:mm")} {title}
                    </li>
                ))}
            </ul>
        </PanelSection>
    );
}
