import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../../platform";
import type { SessionContext } from "../../session";
import type { Timeline } from "../timeline";

import { createStore } from "zustand/vanilla";

import { combineSubscriptions } from "../../platform";
import { getTimelineId } from "../timeline";

const REPORT_INTERVAL_MS = 4000;
const INDICATOR_LIFETIME_MS = 6000;

interface TypingIndicator {
    timelineId: string;
    userId: string;
    expiryTimer: ReturnType<typeof setTimeout>;
}

export interface Typing {
    /** The other members who are typing. */
    store: StoreApi<{ indicators: TypingIndicator[] }>;
    /** Sends at most one event per `REPORT_INTERVAL_MS`, so it can be called on every keystroke. */
    reportTyping: (timeline: Timeline) => void;
    start: () => Unsubscribe;
}

export function createTyping({ realtime, userId: ownUserId }: SessionContext): Typing {
    const store = createStore<{ indicators: TypingIndicator[] }>(() => ({ indicators: [] }));
    let lastReport: { timelineId: string; time: number } | undefined;

    function removeIndicator(timelineId: string, userId: string): void {
        const { indicators } = store.getState();
        const indicator = indicators.find(
            (each) => each.timelineId === timelineId && each.userId === userId,
        );
        if (!indicator) return;
        clearTimeout(indicator.expiryTimer);
        store.setState({ indicators: indicators.filter((each) => each !== indicator) });
    }

    function renewIndicator(timelineId: string, userId: string): void {
        removeIndicator(timelineId, userId);
        const expiryTimer = setTimeout(
            () => removeIndicator(timelineId, userId),
            INDICATOR_LIFETIME_MS,
        );
        store.setState(({ indicators }) => ({
            indicators: [...indicators, { timelineId, userId, expiryTimer }],
        }));
    }

    return {
        store,
        reportTyping({ channelId, parentId = null }) {
            const timelineId = getTimelineId({ channelId, parentId });
            const time = performance.now();
            if (
                lastReport?.timelineId === timelineId &&
                time - lastReport.time < REPORT_INTERVAL_MS
            )
                return;
            lastReport = { timelineId, time };
            realtime.emit("typing:report", { channelId, parentId });
        },
        start: () =>
            combineSubscriptions([
                realtime.on("typing:update", ({ userId, ...timeline }) => {
                    if (userId !== ownUserId) renewIndicator(getTimelineId(timeline), userId);
                }),
                realtime.on("message:new", ({ message }) => {
                    if (message.senderId === ownUserId) lastReport = undefined;
                    removeIndicator(getTimelineId(message), message.senderId);
                }),
                () => {
                    for (const { expiryTimer } of store.getState().indicators)
                        clearTimeout(expiryTimer);
                },
            ]),
    };
}
