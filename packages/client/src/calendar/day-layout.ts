import type { Day } from "./days";

import { toDay } from "./days";

const MINUTES_PER_DAY = 24 * 60;

interface TimeSpan {
    start: Date;
    end: Date;
}

/** Minutes are wall-clock time, so that they match the hour labels on the day of a clock change. */
export interface DayBlock<Item> {
    item: Item;
    startMinute: number;
    endMinute: number;
    columnIndex: number;
    columnCount: number;
}

export function getMinuteOfDay(date: Date): number {
    return date.getHours() * 60 + date.getMinutes();
}

/** Puts overlapping items side by side. A shorter item takes the space of `minDurationMinutes`. */
export function layOutDay<Item extends TimeSpan>(
    items: readonly Item[],
    day: Day,
    minDurationMinutes: number,
): DayBlock<Item>[] {
    const blocks = items
        .map((item) => {
            const minute = toDay(item.start) < day ? 0 : getMinuteOfDay(item.start);
            const startMinute = Math.min(minute, MINUTES_PER_DAY - minDurationMinutes);
            const endMinute = Math.max(
                toDay(item.end) > day ? MINUTES_PER_DAY : getMinuteOfDay(item.end),
                startMinute + minDurationMinutes,
            );
            return { item, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
        })
        .sort((left, right) => left.startMinute - right.startMinute);

    // The blocks of one group overlap directly or through each other, and share their columns.
    let group: DayBlock<Item>[] = [];
    let columnEnds: number[] = [];
    for (const block of blocks) {
        if (columnEnds.every((endMinute) => endMinute <= block.startMinute)) {
            group = [];
            columnEnds = [];
        }
        const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= block.startMinute);
        block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
        columnEnds[block.columnIndex] = block.endMinute;
        group.push(block);
        for (const member of group) member.columnCount = columnEnds.length;
    }
    return blocks;
}
