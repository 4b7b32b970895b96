import type { RateLimit } from "../rate-limits/index.ts";

import { DAY_MS, HOUR_MS } from "../../clock.ts";

export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 300;
export const MAX_EVENT_NOTES_LENGTH = 8000;
export const MAX_ATTENDEE_COUNT = 500;
export const MAX_EXTERNAL_ATTENDEE_COUNT = 100;
/** Each change or deletion of an event with outside guests, and each answer to an outside organiser, can send mail. */
export const GUEST_MAIL_LIMIT: RateLimit = {
    name: "event-guest-mail",
    maxCount: 300,
    windowMs: HOUR_MS,
};
export const MAX_REMINDER_MINUTES = 40_320;
export const MAX_EXCEPTION_COUNT = 1000;
export const MIN_EVENT_YEAR = 1971;
export const MAX_EVENT_YEAR = 2100;

/** Ten years of a daily series. */
export const MAX_PAST_OCCURRENCE_COUNT = 3660;
export const MAX_UPCOMING_OCCURRENCE_COUNT = 750;
export const EXPANSION_HORIZON_MS = 3660 * DAY_MS;
export const EXPANSION_INTERVAL_MS = 30 * DAY_MS;
export const EXPANSION_BATCH_SIZE = 25;
export const MAX_EXPANSION_STEP_COUNT = 50_000;
export const MAX_RULE_INTERVAL = 366;
export const MIN_SERIES_YEAR = 1900;
/** Outlook defines two transitions per year from 1601. */
export const MAX_ZONE_TRANSITION_COUNT = 1200;

export const MAX_RANGE_MS = 460 * DAY_MS;
export const OCCURRENCE_PAGE_SIZE = 500;
