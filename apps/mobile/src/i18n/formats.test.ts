import { createI18n } from "./create-i18n";
import { createFormats } from "./formats";

function createLocaleFormats(locale = "en-GB") {
    return createFormats(locale, createI18n(locale).t);
}

beforeAll(() => {
    jest.useFakeTimers({ now: new Date("2027-01-09T09:41") });
});

test.each([
    ["2027-01-09T08:02", "08:02"],
    ["2027-01-08T23:59", "Yesterday"],
    ["2027-01-07T12:00", "Thu"],
    ["2027-01-02T12:00", "2 Jan"],
    ["2026-12-21T12:00", "21 Dec 2026"],
])("formats the timestamp %s as %s", (value, expected) => {
    expect(createLocaleFormats().formatTimestamp(value)).toBe(expected);
});

test.each([
    ["2027-01-10", "Morgen"],
    ["2027-01-11", "Montag, 11. Januar"],
])("formats the day %s in German as %s", (value, expected) => {
    expect(createLocaleFormats("de-DE").formatDay(value)).toBe(expected);
});

test.each([
    ["2027-01-09T09:40:30", "just now"],
    ["2027-01-09T10:00", "in 19 min"],
    ["2027-01-08T08:00", "1 day ago"],
])("formats the relative time of %s as %s", (value, expected) => {
    expect(createLocaleFormats().formatRelativeTime(value)).toBe(expected);
});

test.each([
    [0, "en-GB", "0 B"],
    [421_900, "en-GB", "412 KB"],
    [104_857_600, "en-GB", "100 MB"],
    [2_500_000, "fr-FR", "2,4 Mo"],
])("formats %d bytes in %s as %s", (sizeBytes, locale, expected) => {
    expect(createLocaleFormats(locale).formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
    [258.7, "04:18"],
    [3858, "1:04:18"],
])("formats %d seconds as %s", (seconds, expected) => {
    expect(createLocaleFormats().formatDuration(seconds)).toBe(expected);
});
