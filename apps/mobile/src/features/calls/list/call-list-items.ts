import type { Call, RecentCall, UpcomingCall } from "@kontor/client/api";

import dayjs from "dayjs";

const MISSED_SECTION_HOURS = 24;

export type CallListItem =
    | { call: Call; key: string; type: "live" }
    | { call: RecentCall; key: string; type: "recent" }
    | { call: UpcomingCall; key: string; type: "upcoming" }
    | { key: "missed" | "ongoing" | "recent"; type: "section" }
    /** The key of a day is the start time of its first call. */
    | { key: string; type: "day" | "more-upcoming" };

interface CallLists {
    hasMoreUpcoming: boolean;
    live: Call[];
    recent: RecentCall[];
    upcoming: UpcomingCall[];
}

export function listCallItems({
    hasMoreUpcoming,
    live,
    recent,
    upcoming,
}: CallLists): CallListItem[] {
    const items: CallListItem[] = [];
    if (live.length > 0) items.push({ key: "ongoing", type: "section" });
    for (const call of live) items.push({ call, key: call.id, type: "live" });

    // Below all upcoming meetings, a call that awaits an answer would go unnoticed.
    const missed = recent.filter(
        (call, index) =>
            call.outcome === "missed" &&
            dayjs().diff(call.startedAt, "hour") < MISSED_SECTION_HOURS &&
            recent.findIndex(({ channelId }) => channelId === call.channelId) === index,
    );
    if (missed.length > 0) items.push({ key: "missed", type: "section" });
    for (const call of missed) items.push({ call, key: call.id, type: "recent" });

    // The card of a live meeting stands for its next occurrence.
    const liveIds = new Set(live.map(({ id }) => id));
    const pending = upcoming.filter(
        (call) => dayjs().isBefore(call.endsAt) && !liveIds.delete(call.callId),
    );
    for (const [index, call] of pending.entries()) {
        const previous = pending[index - 1];
        if (!previous || !dayjs(call.startsAt).isSame(previous.startsAt, "day")) {
            items.push({ key: call.startsAt, type: "day" });
        }
        items.push({ call, key: `${call.callId}:${call.startsAt}`, type: "upcoming" });
    }
    if (hasMoreUpcoming) items.push({ key: "", type: "more-upcoming" });

    const earlier = recent.filter((call) => !missed.includes(call));
    if (earlier.length > 0) items.push({ key: "recent", type: "section" });
    for (const call of earlier) items.push({ call, key: call.id, type: "recent" });
    return items;
}
