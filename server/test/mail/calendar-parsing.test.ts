import { pino } from "pino";
import { expect, test } from "vitest";

import { parseCalendar } from "../../src/modules/mail/itip/parse-calendar.ts";
import { createCalendar } from "../support/mail.ts";

const context = { logger: pino({ level: "silent" }) };

function parseEvents(...events: string[][]) {
    return parseCalendar(context, createCalendar("REQUEST", ...events));
}

test.each([
    ["Europe/Berlin", "08:00"],
    ["US/Central", "15:00"],
    ["W. Europe Standard Time", "08:00"],
    ["FLE Standard Time", "07:00"],
    ["India Standard Time", "04:30"],
    ["(UTC-05:00) Eastern Time (US & Canada)", "14:00"],
    ["(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien", "08:00"],
    ["UTC+05:45", "04:15"],
])("reads 10:00 in July in %s as %s UTC", (timeZoneId, expectedTime) => {
    const [event] = parseEvents([`DTSTART;TZID="${timeZoneId}":20300701T100000`]);

    expect(event?.definition?.start).toBe(`2030-07-01T${expectedTime}:00.000Z`);
});

function parseInCustomZone(...observanceLines: string[]) {
    const zone = [
        "BEGIN:VTIMEZONE",
        "TZID:Customized Time Zone",
        "BEGIN:STANDARD",
        "DTSTART:16010101T000000",
        "TZOFFSETFROM:+0300",
        "TZOFFSETTO:+0300",
        ...observanceLines,
        "END:STANDARD",
        "END:VTIMEZONE",
        "BEGIN:VEVENT",
    ];
    const text = createCalendar(
        "REQUEST",
        ["UID:1", "DTSTART;TZID=Customized Time Zone:20300701T100000"],
        ["UID:2", "DTSTART:20300701T100000Z"],
    );
    return parseCalendar(context, text.replace("BEGIN:VEVENT", zone.join("\r\n")));
}

test("uses the sender's VTIMEZONE for a zone without a known name", () => {
    const [event] = parseInCustomZone("RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=10");

    expect(event?.definition?.start).toBe("2030-07-01T07:00:00.000Z");
});

test.each([
    "FREQ=SECONDLY",
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=YEARLY;BYMONTH=2;BYDAY=MO;BYMONTHDAY=30",
    "FREQ=YEARLY;BYMONTH=3;BYDAY=MO,TU",
])("skips only the event whose VTIMEZONE has %s", (rule) => {
    expect(parseInCustomZone(`RRULE:${rule}`)).toMatchObject([{ uid: "2" }]);
});

test("reads an event after many components without an END line", () => {
    const text = createCalendar("REQUEST", ["UID:1", "DTSTART:20300701T100000Z"]);

    const events = parseCalendar(context, "BEGIN:VTIMEZONE\r\n".repeat(50_000) + text);

    expect(events).toMatchObject([{ uid: "1" }]);
});

test("reads a repeated wall-clock time as its first instant", () => {
    const [event] = parseEvents(["DTSTART;TZID=Europe/Berlin:20301027T023000"]);

    expect(event?.definition?.start).toBe("2030-10-27T00:30:00.000Z");
});

test("skips an event in an unknown zone instead of guessing its time", () => {
    const events = parseEvents(
        ["UID:1", "DTSTART;TZID=Atlantis:20300701T100000"],
        ["UID:2", "DTSTART:20300701T100000Z"],
    );

    expect(events).toMatchObject([{ uid: "2" }]);
});

test("derives the end from DURATION", () => {
    const [event] = parseEvents(["DTSTART:20300701T100000Z", "DURATION:PT90M"]);

    expect(event?.definition?.end).toBe("2030-07-01T11:30:00.000Z");
});

test("matches a zoned RECURRENCE-ID to the date of an all-day series", () => {
    const [, occurrence] = parseEvents(
        [
            "UID:1",
            "RECURRENCE-ID;TZID=Europe/Berlin:20300708T000000",
            "DTSTART;VALUE=DATE:20300709",
        ],
        ["UID:1", "DTSTART;VALUE=DATE:20300701", "RRULE:FREQ=WEEKLY"],
    );

    expect(occurrence?.recurrenceId).toBe("2030-07-08T00:00:00.000Z");
});

test("applies the clock changes of the event's own year", () => {
    const [event] = parseEvents(["DTSTART;TZID=America/Los_Angeles:20021028T140000"]);

    expect(event?.definition?.start).toBe("2002-10-28T22:00:00.000Z");
});
