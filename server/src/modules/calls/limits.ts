import type { RateLimit } from "../rate-limits/index.ts";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../clock.ts";

export const MAX_PARTICIPANT_COUNT = 50;
export const MAX_WAITING_GUEST_COUNT = 50;
export const MAX_GUEST_NAME_LENGTH = 60;
export const GUEST_JOIN_LIMIT: RateLimit = {
    maxCount: 120,
    name: "guest-join",
    windowMs: 10 * MINUTE_MS,
};

export const AD_HOC_LINK_LIFETIME_MS = DAY_MS;
/** How long a meeting's link is valid after an occurrence and, in a series, before one. */
export const MEETING_LINK_MARGIN_MS = HOUR_MS;
export const MAX_MEETING_OCCURRENCE_COUNT = 400;
export const UPCOMING_RANGE_MS = 7 * DAY_MS;
/** Members who start a call in one channel within this interval get the same call. */
export const CHANNEL_CALL_REUSE_MS = 10 * MINUTE_MS;

export const RING_TIMEOUT_MS = 45_000;
export const HEARTBEAT_INTERVAL_MS = 5000;
export const HEARTBEAT_TIMEOUT_MS = 45_000;
export const MAX_PENDING_ROOM_EVENT_COUNT = 100;
export const MAX_SDP_LENGTH = 100_000;

export const MAX_VIDEO_STREAM_COUNT = 9;
/** Up to this size everyone hears everyone, and every camera sends all layers. */
export const MAX_SMALL_CALL_SIZE = 8;
/** The audio streams that each participant of a larger call receives. */
export const MAX_SPEAKER_COUNT = 3;
export const SPEAKER_UPDATE_INTERVAL_MS = 250;
