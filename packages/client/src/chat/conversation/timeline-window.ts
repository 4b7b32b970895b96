import type { StoreApi } from "zustand/vanilla";

import type { ClientErrorCode } from "../../api";
import type { Session } from "../../session";
import type { IndexRange } from "../storage/messages";
import type { Timeline } from "../timeline";
import type { HistoryPage } from "./history";

import { createStore } from "zustand/vanilla";

import { getErrorCode } from "../../api";
import { findMemberChannel } from "../storage/channels";
import { FIRST_SEQUENCE_NUMBER } from "../sync/channel-sync";
import { countStoredMessages, fetchPage, getNewestIndex, loadMessage } from "./history";

export const PAGE_SIZE = 50;

export interface WindowState {
    /** A range whose messages are all stored, or null until the window has opened. */
    range: IndexRange | null;
    isOpening: boolean;
    isLoadingOlder: boolean;
    isLoadingNewer: boolean;
    errorCode: ClientErrorCode | null;
}

export const INITIAL_WINDOW_STATE: WindowState = {
    range: null,
    isOpening: false,
    isLoadingOlder: false,
    isLoadingNewer: false,
    errorCode: null,
};

/** The part of a timeline that a screen shows. Its functions report failure through `errorCode`. */
export interface TimelineWindow {
    store: StoreApi<WindowState>;
    openAtLatest: (messageCount: number) => Promise<void>;
    openAtMessage: (messageId: string) => Promise<void>;
    loadOlder: () => Promise<void>;
    loadNewer: () => Promise<void>;
    /** Repeats the step that failed, if any. */
    retry: () => Promise<void>;
}

export function createTimelineWindow(session: Session, timeline: Timeline): TimelineWindow {
    const { channelId } = timeline;
    const store = createStore(() => INITIAL_WINDOW_STATE);
    let range: IndexRange = { firstIndex: 1, lastIndex: null };
    let retryFailedStep: (() => Promise<void>) | undefined;

    async function runStep(
        flag: "isLoadingNewer" | "isLoadingOlder" | "isOpening",
        step: () => Promise<void>,
    ): Promise<void> {
        if (store.getState()[flag] || store.getState().isOpening) return;
        retryFailedStep = undefined;
        store.setState({ [flag]: true, errorCode: null });
        try {
            await step();
            store.setState({ [flag]: false });
        } catch (error) {
            session.platform.logger.warn(
                `Loading messages of channelId ${channelId} failed`,
                error,
            );
            retryFailedStep = () => runStep(flag, step);
            store.setState({ [flag]: false, errorCode: getErrorCode(error) });
        }
    }

    function getOlderPage(maxCount: number): HistoryPage {
        const startIndex = range.firstIndex - 1;
        return { startIndex, step: -1, count: Math.min(maxCount, startIndex) };
    }

    async function getNewerPage(lastIndex: number, maxCount: number): Promise<HistoryPage> {
        const newerCount = Math.max((await getNewestIndex(session, timeline)) - lastIndex, 0);
        return { startIndex: lastIndex + 1, step: 1, count: Math.min(maxCount, newerCount) };
    }

    /** Extends the range over the stored part of each page, and resolves the incomplete pages. */
    async function showStoredMessages(pages: HistoryPage[]): Promise<HistoryPage[]> {
        const incompletePages: HistoryPage[] = [];
        for (const page of pages) {
            const storedCount = await countStoredMessages(session, timeline, page);
            const endIndex = page.startIndex + page.step * (storedCount - 1);
            if (page.step === -1) {
                range = { ...range, firstIndex: endIndex };
            } else {
                const isNewest = endIndex >= (await getNewestIndex(session, timeline));
                range = { ...range, lastIndex: isNewest ? null : endIndex };
            }
            if (storedCount < page.count) incompletePages.push(page);
        }
        store.setState({ range });
        return incompletePages;
    }

    /** Stored messages appear before any request, so that they also open offline. */
    async function loadPages(pages: HistoryPage[]): Promise<void> {
        const incompletePages = await showStoredMessages(pages);
        await Promise.all(incompletePages.map((page) => fetchPage(session, timeline, page)));
        await showStoredMessages(incompletePages);
    }

    return {
        store,
        openAtLatest: (messageCount) =>
            runStep("isOpening", async () => {
                await ensureChannelIsStored(session, channelId);
                const newestIndex = await getNewestIndex(session, timeline);
                range = { firstIndex: newestIndex + 1, lastIndex: null };
                await loadPages([getOlderPage(messageCount)]);
            }),
        openAtMessage: (messageId) =>
            runStep("isOpening", async () => {
                const anchorIndex = await getAnchorIndex(session, timeline, messageId);
                range = { firstIndex: anchorIndex, lastIndex: anchorIndex };
                const newerPage = await getNewerPage(anchorIndex, PAGE_SIZE / 2);
                await loadPages([getOlderPage(PAGE_SIZE / 2), newerPage]);
            }),
        async loadOlder() {
            if (range.firstIndex === 1) return;
            await runStep("isLoadingOlder", () => loadPages([getOlderPage(PAGE_SIZE)]));
        },
        async loadNewer() {
            const { lastIndex } = range;
            if (lastIndex === null) return;
            await runStep("isLoadingNewer", async () =>
                loadPages([await getNewerPage(lastIndex, PAGE_SIZE)]),
            );
        },
        retry: async () => retryFailedStep?.(),
    };
}

/** Reads the channel first, because `syncChannel` would wait for a running request. */
async function ensureChannelIsStored(
    { database, services }: Session,
    channelId: string,
): Promise<void> {
    if (await findMemberChannel(database, channelId)) return;
    await services.chat.sync.syncChannel(channelId, FIRST_SEQUENCE_NUMBER);
}

/** A channel opens a reply at its parent, and a thread opens its parent at the first reply. */
async function getAnchorIndex(
    session: Session,
    timeline: Timeline,
    messageId: string,
): Promise<number> {
    const { parentId, timelineIndex } = await loadMessage(session, timeline.channelId, messageId);
    if (parentId === (timeline.parentId ?? null)) return timelineIndex;
    return parentId === null ? 1 : getAnchorIndex(session, timeline, parentId);
}
