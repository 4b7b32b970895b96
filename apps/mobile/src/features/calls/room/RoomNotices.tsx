import type { RoomState } from "@kontor/client/api";

import type { ActiveCall } from "../active/active-call-context";

import { useCall } from "@kontor/client/calls";
import { useMember } from "@kontor/client/members";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { useCopyCallLink } from "../use-call-link";

interface RoomNoticesProps {
    call: ActiveCall;
    onOpenList: () => void;
    room: RoomState;
}

export function RoomNotices({ call, onOpenList, room }: RoomNoticesProps): ReactNode {
    const { t } = useTranslation("calls");
    const { showToast } = useToast();
    const { store } = call.session;
    const isLinkPoor = useStore(store, (state) => state.isLinkPoor);
    const isReconnecting = useStore(store, (state) => state.phase === "reconnecting");

    useEffect(
        () =>
            store.subscribe((state, previous) => {
                if (state.room?.self.hostMuteCount !== previous.room?.self.hostMuteCount) {
                    showToast(t("notices.mutedByHost"));
                }
            }),
        [showToast, store, t],
    );

    if (isReconnecting) return <Banner icon="sync-outline" message={t("notices.reconnecting")} />;
    return (
        <>
            {isLinkPoor && <Banner icon="cellular-outline" message={t("notices.poorLink")} />}
            {room.waitingGuests.length > 0 ? (
                <Banner
                    action={{ label: t("lobby.review"), onPress: onOpenList }}
                    icon="hourglass-outline"
                    message={t("lobby.waitingCount", { count: room.waitingGuests.length })}
                    tone="accent"
                />
            ) : (
                !call.isGuest &&
                room.participants.length === 1 && <AloneNotice callId={call.callId} />
            )}
        </>
    );
}

function AloneNotice({ callId }: { callId: string }): ReactNode {
    const { t } = useTranslation("calls");
    const { callAudio } = usePlatform();
    const copyCallLink = useCopyCallLink();
    const callee = useMember(useCall(callId).data?.ringingUserId ?? null);
    const isRinging = callee !== undefined;

    useEffect(() => (isRinging ? callAudio.playRingback() : undefined), [callAudio, isRinging]);

    return isRinging ? (
        <Banner
            icon="call-outline"
            message={t("notices.calling", { name: callee.displayName })}
            tone="muted"
        />
    ) : (
        <Banner
            action={{ label: t("link.copyShort"), onPress: () => copyCallLink(callId) }}
            icon="person-add-outline"
            message={t("notices.alone")}
            tone="muted"
        />
    );
}
