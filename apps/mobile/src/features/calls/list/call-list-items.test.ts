import type { RecentCall } from "@kontor/client/api";

import dayjs from "dayjs";

import { listCallItems } from "./call-list-items";

function createCall(id: string, outcome: RecentCall["outcome"], ageHours: number): RecentCall {
    const time = dayjs().subtract(ageHours, "hour").toISOString();
    return {
        callId: id,
        channelId: "dm",
        endedAt: time,
        hostId: "sofia",
        id,
        outcome,
        startedAt: time,
        title: null,
    };
}

function listKeys(recent: RecentCall[]): string[] {
    const items = listCallItems({ hasMoreUpcoming: false, live: [], recent, upcoming: [] });
    return items.map(({ key }) => key);
}

it("lists a new missed call in a section of its own", () => {
    const keys = listKeys([createCall("a", "missed", 1), createCall("b", "joined", 2)]);

    expect(keys).toEqual(["missed", "a", "recent", "b"]);
});

it("lists a missed call that was returned under Recent", () => {
    const keys = listKeys([createCall("a", "joined", 1), createCall("b", "missed", 2)]);

    expect(keys).toEqual(["recent", "a", "b"]);
});

it("lists a missed call under Recent after a day", () => {
    expect(listKeys([createCall("a", "missed", 25)])).toEqual(["recent", "a"]);
});
