import type { Timeline } from "../timeline";

import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useSession } from "../../session";
import { getTimelineId } from "../timeline";

export function useTypingUserIds(timeline: Timeline): string[] {
    return useStore(
        useSession().services.chat.typing.store,
        useShallow(({ indicators }) =>
            indicators
                .filter((indicator) => indicator.timelineId === getTimelineId(timeline))
                .map((indicator) => indicator.userId)
                .sort(),
        ),
    );
}

export function useReportTyping({ channelId, parentId }: Timeline): () => void {
    const { typing } = useSession().services.chat;
    return useCallback(
        () => typing.reportTyping({ channelId, parentId }),
        [channelId, parentId, typing],
    );
}
