import type { ServerContext } from "../../src/context.ts";
import type { NewEvent } from "../../src/modules/calendar/index.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { addMilliseconds, MINUTE_MS } from "../../src/clock.ts";
import { createEvent, newEventSchema, respondToEvent } from "../../src/modules/calendar/index.ts";

interface SeedEvent extends Partial<NewEvent> {
    dayOffset: number;
    durationMinutes: number;
    /** First names, the organiser's first. All accept, except those in `pending`. */
    members: [string, ...string[]];
    pending?: string[];
    /** Hour and minute in the server's time zone. Absent for an all-day event. */
    time?: [number, number];
}

const WARD = ["anna", "sofia", "jonas", "elise"];

// prettier-ignore
const SEED_EVENTS: SeedEvent[] = [
    { title: "Shift handover", location: "Ward 4", dayOffset: -14, time: [8, 0], durationMinutes: 45, repeat: "daily", members: ["marek", ...WARD] },
    { title: "Ward round", notes: "Two discharges are planned before noon.", dayOffset: 0, time: [10, 0], durationMinutes: 60, hasCall: true, reminderMinutes: 10, members: ["anna", "marek", "sofia", "jonas"], pending: ["jonas"] },
    { title: "Budget review 2027", dayOffset: 0, time: [11, 30], durationMinutes: 45, hasCall: true, members: ["elise", "anna", "tomas"] },
    { title: "Team lunch", location: "Canteen", dayOffset: 0, time: [12, 0], durationMinutes: 60, members: ["marek", ...WARD], pending: ["anna"] },
    { title: "Interview: ward manager", dayOffset: 0, time: [14, 0], durationMinutes: 60, hasCall: true, members: ["anna", "tomas"] },
    { title: "Tumour board", notes: "Bring the imaging for cases 3 and 7.", dayOffset: 2, time: [9, 0], durationMinutes: 90, repeat: "weekly", hasCall: true, reminderMinutes: 30, members: ["anna", "marek", "sofia", "jonas", "elise"] },
    { title: "Data protection briefing", dayOffset: 3, time: [15, 0], durationMinutes: 60, hasCall: true, members: ["tomas", "marek", ...WARD] },
    { title: "Quality audit", location: "Ward 4", dayOffset: 5, durationMinutes: 2880, members: ["elise", "anna", "marek"] },
];

export async function seedCalendar(context: ServerContext, org: SeededOrg): Promise<void> {
    for (const seedEvent of SEED_EVENTS) {
        const [organizer, ...invitees] = seedEvent.members;
        const start = getStart(context.clock.now(), seedEvent);
        const input = newEventSchema.parse({
            ...seedEvent,
            attendeeIds: invitees.map((name) => org.getCaller(name).userId),
            start: start.toISOString(),
            end: addMilliseconds(start, seedEvent.durationMinutes * MINUTE_MS).toISOString(),
            isAllDay: seedEvent.time === undefined,
            timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        });
        const { event } = await createEvent(context, org.getCaller(organizer), input);
        for (const name of invitees.filter((invitee) => !seedEvent.pending?.includes(invitee))) {
            await respondToEvent(context, org.getCaller(name), event.id, "yes");
        }
    }
}

function getStart(now: Date, { dayOffset, time }: SeedEvent): Date {
    const date = [now.getFullYear(), now.getMonth(), now.getDate() + dayOffset] as const;
    return time ? new Date(...date, ...time) : new Date(Date.UTC(...date));
}
