import type { ActiveCall } from "../active/active-call-context";

import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { BarHeader, EmptyState, OfflineBanner, Spinner } from "../../../components";
import { useActiveCall } from "../active/active-call-context";
import { CallRefusal } from "../CallRefusal";
import { DarkScreen } from "../DarkScreen";
import { DeviceBanner } from "../DeviceBanner";
import { ControlBar } from "./ControlBar";
import { ParticipantGrid } from "./ParticipantGrid";
import { ParticipantListSheet } from "./ParticipantListSheet";
import { ParticipantSheet } from "./ParticipantSheet";
import { RoomHeader } from "./RoomHeader";
import { RoomNotices } from "./RoomNotices";
import { useRoomExit } from "./use-room-exit";

export function CallRoomScreen(): ReactNode {
    const { call: activeCall, setIsRoomVisible } = useActiveCall();
    // A closed call is no longer active, but the screen still shows why it closed.
    const [call, setCall] = useState(activeCall);
    if (activeCall !== null && activeCall !== call) setCall(activeCall);

    useFocusEffect(
        useCallback(() => {
            setIsRoomVisible(true);
            return () => setIsRoomVisible(false);
        }, [setIsRoomVisible]),
    );

    return (
        <DarkScreen>
            {call ? (
                <CallRoom call={call} key={call.callId} />
            ) : (
                <>
                    <BarHeader backKind="close" />
                    <CallRefusal code="call_ended" />
                </>
            )}
        </DarkScreen>
    );
}

function CallRoom({ call }: { call: ActiveCall }): ReactNode {
    const { t } = useTranslation("calls");
    const { session } = call;
    const closeCode = useStore(session.store, (state) => state.closeCode);
    const phase = useStore(session.store, (state) => state.phase);
    const room = useStore(session.store, (state) => state.room);
    const [pinnedId, setPinnedId] = useState<string | null>(null);
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const [isListOpen, setIsListOpen] = useState(false);
    const selected = room?.participants.find(({ id }) => id === selectedId);
    useRoomExit(call);

    function renderContent(): ReactNode {
        if (phase === "failed") {
            return <CallRefusal code="media_unavailable" onRetry={session.retryMedia} />;
        }
        if (!room) {
            return (
                <View className="flex-1 justify-center">
                    <Spinner />
                </View>
            );
        }
        if (!room.self.isAdmitted) {
            return (
                <>
                    <OfflineBanner message={t("offline")} />
                    <EmptyState
                        icon="hourglass-outline"
                        message={t("lobby.message")}
                        title={t("lobby.title")}
                    />
                </>
            );
        }
        return (
            <>
                <RoomNotices call={call} onOpenList={() => setIsListOpen(true)} room={room} />
                <ParticipantGrid
                    onSelect={setSelectedId}
                    pinnedId={pinnedId}
                    room={room}
                    session={session}
                />
            </>
        );
    }

    if (phase === "closed") {
        return (
            <>
                <BarHeader backKind="close" title={call.title} />
                {closeCode && <CallRefusal code={closeCode} />}
            </>
        );
    }
    return (
        <>
            <RoomHeader call={call} />
            <DeviceBanner localMedia={session.localMedia} />
            {renderContent()}
            <ControlBar onOpenList={() => setIsListOpen(true)} room={room} session={session} />
            {room && isListOpen && (
                <ParticipantListSheet
                    onClose={() => setIsListOpen(false)}
                    onSelect={setSelectedId}
                    room={room}
                />
            )}
            {room && selected && (
                <ParticipantSheet
                    isPinned={pinnedId === selected.id}
                    onClose={() => setSelectedId(null)}
                    onPin={(participantId) => {
                        setPinnedId(participantId);
                        setIsListOpen(false);
                    }}
                    participant={selected}
                    room={room}
                />
            )}
        </>
    );
}
