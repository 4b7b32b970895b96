import type { CallParticipant } from "@kontor/client/api";
import type { CallSession } from "@kontor/client/calls";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { useStore } from "zustand";

import { CornerBrackets, Icon } from "../../../components";
import { TileContent } from "../TileContent";
import { TileLabel } from "./TileLabel";
import { useParticipantStates } from "./use-participant-states";
import { useRemoteTrack } from "./use-remote-track";

interface CameraTileProps {
    isPinned?: boolean;
    onSelect: (participantId: string) => void;
    participant: CallParticipant;
    selfId: string;
    session: CallSession;
}

export function CameraTile({
    isPinned = false,
    onSelect,
    participant,
    selfId,
    session,
}: CameraTileProps): ReactNode {
    const { t } = useTranslation("calls");
    const { displayName, id, isCameraOn, isConnected, isHandRaised, isMicrophoneOn, userId } =
        participant;
    const { camera, facingMode } = useStore(session.localMedia.store);
    const remoteTrack = useRemoteTrack(session, { participant, source: "camera" });
    const isSpeaking =
        useStore(session.store, ({ speakingIds }) => speakingIds[0] === id) && isMicrophoneOn;
    const states = useParticipantStates(participant);

    const isSelf = id === selfId;
    const otherName =
        userId === null ? t("participants.guestName", { name: displayName }) : displayName;
    const name = isSelf ? t("participants.you") : otherName;
    const otherTrack = isCameraOn ? remoteTrack : undefined;

    return (
        <Pressable
            aria-label={[name, ...states].join(", ")}
            className="flex-1 active:opacity-80"
            onPress={() => onSelect(id)}
            role="button"
        >
            <View
                className={twMerge(
                    "flex-1 overflow-hidden rounded-row border border-border bg-surface",
                    isSpeaking && "border-accent",
                    !isConnected && "opacity-50",
                )}
            >
                <TileContent
                    avatarId={userId ?? id}
                    isMirrored={isSelf && facingMode === "user"}
                    name={displayName}
                    track={isSelf ? camera?.track : otherTrack}
                />
                <TileLabel label={name}>
                    {isPinned && <Icon name="pin" size={13} tone="primary" />}
                    {!isConnected && <Icon name="sync" size={13} tone="warning" />}
                    {isHandRaised && <Icon name="hand-right" size={13} tone="warning" />}
                    {!isMicrophoneOn && <Icon name="mic-off" size={13} tone="accent" />}
                </TileLabel>
            </View>
            {isSpeaking && <CornerBrackets />}
        </Pressable>
    );
}
