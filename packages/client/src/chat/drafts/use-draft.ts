import type { UseQueryResult } from "@tanstack/react-query";

import type { Timeline } from "../timeline";

import { useCallback, useEffect, useId } from "react";

import { useLocalQuery, useSession } from "../../session";
import { readDraft } from "../storage/drafts";
import { getTimelineId } from "../timeline";

/** The draft as it was on mount: the initial value of the composer. */
export function useDraft(timeline: Timeline): UseQueryResult<string> {
    return useLocalQuery({
        queryKey: ["message-draft", useId(), getTimelineId(timeline)],
        tables: [],
        query: (database) => readDraft(database, timeline),
    });
}

export function useSaveDraft({ channelId, parentId }: Timeline): (body: string) => void {
    const { drafts } = useSession().services.chat;
    useEffect(() => () => void drafts.flushDrafts(), [drafts]);
    return useCallback(
        (body) => drafts.scheduleSave({ channelId, parentId }, body),
        [channelId, drafts, parentId],
    );
}
