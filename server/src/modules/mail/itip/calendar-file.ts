import type { ServerContext } from "../../../context.ts";
import type { FileInfo } from "../../files/index.ts";
import type { ParsedEvent } from "./parse-event.ts";

import { text } from "node:stream/consumers";

import { openFile } from "../../files/index.ts";
import { MAX_CALENDAR_BYTES } from "../limits.ts";
import { parseCalendar } from "./parse-calendar.ts";

export function isCalendarFile({ mimeType, name, sizeBytes }: Omit<FileInfo, "id">): boolean {
    const hasCalendarType = mimeType === "text/calendar" || /\.ics$/i.test(name);
    return hasCalendarType && sizeBytes <= MAX_CALENDAR_BYTES;
}

/** Returns the events of the first calendar file among the stored `attachments`. */
export async function readAttachedEvents(
    context: ServerContext,
    orgId: string,
    attachments: FileInfo[],
): Promise<ParsedEvent[]> {
    const file = attachments.find(isCalendarFile);
    return file ? parseCalendar(context, await text(await openFile(context, orgId, file.id))) : [];
}
