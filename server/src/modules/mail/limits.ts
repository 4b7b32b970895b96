import type { RateLimit } from "../rate-limits/index.ts";

import { DAY_MS, HOUR_MS } from "../../clock.ts";

export const MAX_INBOUND_MESSAGE_BYTES = 50 * 1024 * 1024;
export const MAX_SMTP_CONNECTION_COUNT = 50;
export const MAX_MIME_PART_COUNT = 500;
export const MAX_HEADER_BYTES = 512 * 1024;
export const MESSAGE_PARSE_TIMEOUT_MS = 45_000;
export const MAX_DISPLAYED_BODY_LENGTH = 1_000_000;
export const MAX_INLINE_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_HEADER_ADDRESS_COUNT = 500;
export const MAX_REFERENCE_COUNT = 20;

export const MAX_RECIPIENT_COUNT = 100;
export const MAX_ATTACHMENT_COUNT = 50;
export const MAX_SUBJECT_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 254;
export const MAX_BODY_LENGTH = 200_000;
export const MAX_ATTRIBUTION_LENGTH = 5000;
export const MAX_SIGNATURE_LENGTH = 2000;
export const SEND_RATE_LIMIT: RateLimit = { name: "mail-send", maxCount: 300, windowMs: HOUR_MS };

export const RELAY_TIMEOUT_MS = 30_000;
export const MAX_DELIVERY_AGE_MS = 2 * DAY_MS;

export const MAX_UNREAD_COUNT = 1000;
export const MAX_SEARCHED_TEXT_LENGTH = 20_000;

export const MAX_CALENDAR_BYTES = 1024 * 1024;
export const MAX_CALENDAR_EVENT_COUNT = 20;
export const MAX_CALENDAR_ZONE_COUNT = 10;
export const CALENDAR_PARSE_TIMEOUT_MS = 2000;
