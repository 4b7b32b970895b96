import type { RoomState } from "@kontor/client/api";

import { type CallSession, listVideoRequests, planGridLayout } from "@kontor/client/calls";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePlatform } from "../../../platform";
import { CameraTile } from "./CameraTile";
import { Pager } from "./Pager";
import { ScreenTile } from "./ScreenTile";

interface ParticipantGridProps {
    onSelect: (participantId: string) => void;
    pinnedId: string | null;
    room: RoomState;
    session: CallSession;
}

export function ParticipantGrid({
    onSelect,
    pinnedId,
    room,
    session,
}: ParticipantGridProps): ReactNode {
    const { lifecycle } = usePlatform();
    const isForeground = useSyncExternalStore(
        (listener) => lifecycle.subscribe(listener),
        () => lifecycle.isForeground(),
    );
    const recentSpeakerIds = useStore(session.store, (state) => state.recentSpeakerIds);
    const [isLandscape, setIsLandscape] = useState(false);
    const [scrolledIndex, setScrolledIndex] = useState(0);

    const layout = planGridLayout(room, { pinnedId, recentSpeakerIds });
    const { pages, stage } = layout;
    const pageIndex = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
    const columnCount = isLandscape ? layout.rowCount : layout.columnCount;
    const rowCount = isLandscape ? layout.columnCount : layout.rowCount;
    const tileProps = { onSelect, selfId: room.self.participantId, session };

    useEffect(() => session.setVideos(isForeground ? listVideoRequests(layout, pageIndex) : []));
    useEffect(() => () => session.setVideos([]), [session]);

    function renderPage(index: number): ReactNode {
        return (
            <View className="flex-1 flex-row flex-wrap content-start justify-center px-2">
                {pages[index]?.map((participant) => (
                    <View
                        className="p-1"
                        key={participant.id}
                        style={{ height: `${100 / rowCount}%`, width: `${100 / columnCount}%` }}
                    >
                        <CameraTile participant={participant} {...tileProps} />
                    </View>
                ))}
            </View>
        );
    }

    return (
        <View
            className={`flex-1 pt-2 ${isLandscape ? "flex-row" : ""}`}
            onLayout={({ nativeEvent: { layout: size } }) =>
                setIsLandscape(size.width > 1.2 * size.height)
            }
        >
            {stage && (
                <View className="px-3 py-1" style={{ flex: layout.rowCount > 1 ? 0.85 : 2.5 }}>
                    {stage.source === "screen" ? (
                        <ScreenTile
                            participant={stage.participant}
                            selfId={tileProps.selfId}
                            session={session}
                        />
                    ) : (
                        <CameraTile isPinned participant={stage.participant} {...tileProps} />
                    )}
                </View>
            )}
            {pages.length > 0 && (
                <Pager
                    onPageChange={setScrolledIndex}
                    pageCount={pages.length}
                    pageIndex={pageIndex}
                    renderPage={renderPage}
                />
            )}
        </View>
    );
}
