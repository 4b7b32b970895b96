import type { SessionContext } from "../../session";
import type { Timeline } from "../timeline";

import { writeDraft } from "../storage/drafts";
import { getTimelineId } from "../timeline";

const SAVE_DELAY_MS = 500;

export interface Drafts {
    /** Writes `body` within `SAVE_DELAY_MS`, so it can be called on every keystroke. */
    scheduleSave: (timeline: Timeline, body: string) => void;
    cancelSave: (timeline: Timeline) => void;
    /** Writes the scheduled drafts now. It logs a failure and does not reject. */
    flushDrafts: () => Promise<void>;
}

export function createDrafts({ database, platform }: SessionContext): Drafts {
    const scheduledDrafts = new Map<string, { timeline: Timeline; body: string }>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function flushDrafts(): Promise<void> {
        clearTimeout(timer);
        timer = undefined;
        const drafts = [...scheduledDrafts.values()];
        scheduledDrafts.clear();
        try {
            await Promise.all(
                drafts.map(({ body, timeline }) => writeDraft(database, timeline, body)),
            );
        } catch (error) {
            platform.logger.error("Saving a draft failed", error);
        }
    }

    return {
        scheduleSave(timeline, body) {
            scheduledDrafts.set(getTimelineId(timeline), { timeline, body });
            timer ??= setTimeout(() => void flushDrafts(), SAVE_DELAY_MS);
        },
        cancelSave(timeline) {
            scheduledDrafts.delete(getTimelineId(timeline));
        },
        flushDrafts,
    };
}
