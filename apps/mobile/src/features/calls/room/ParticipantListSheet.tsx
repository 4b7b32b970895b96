import type { CallParticipant, RoomState } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Icon, ListRow, Section, Sheet } from "../../../components";
import { useParticipantStates } from "./use-participant-states";
import { WaitingGuestCard } from "./WaitingGuestCard";

interface ParticipantListSheetProps {
    onClose: () => void;
    onSelect: (participantId: string) => void;
    room: RoomState;
}

interface ParticipantRowProps {
    isSelf: boolean;
    onPress: () => void;
    participant: CallParticipant;
}

export function ParticipantListSheet({
    onClose,
    onSelect,
    room,
}: ParticipantListSheetProps): ReactNode {
    const { t } = useTranslation("calls");
    const { callId, participants, self, waitingGuests } = room;
    const raisedHandsFirst = [
        ...participants.filter(({ isHandRaised }) => isHandRaised),
        ...participants.filter(({ isHandRaised }) => !isHandRaised),
    ];

    return (
        <Sheet isOpen onClose={onClose} title={t("participants.title")}>
            <View className="gap-5 px-4">
                {waitingGuests.length > 0 && (
                    <Section count={waitingGuests.length} label={t("lobby.section")}>
                        {waitingGuests.map((guest) => (
                            <WaitingGuestCard callId={callId} guest={guest} key={guest.id} />
                        ))}
                    </Section>
                )}
                <Section count={participants.length} label={t("participants.section")}>
                    {raisedHandsFirst.map((participant) => (
                        <ParticipantRow
                            isSelf={participant.id === self.participantId}
                            key={participant.id}
                            onPress={() => onSelect(participant.id)}
                            participant={participant}
                        />
                    ))}
                </Section>
            </View>
        </Sheet>
    );
}

function ParticipantRow({ isSelf, onPress, participant }: ParticipantRowProps): ReactNode {
    const { t } = useTranslation("calls");
    const states = useParticipantStates(participant);
    const { displayName, id, isCameraOn, isHandRaised, isHost, isMicrophoneOn, userId } =
        participant;
    const roles = [
        isSelf && t("participants.you"),
        isHost && t("participants.host"),
        userId === null && t("participants.guest"),
    ].filter(Boolean);

    return (
        <ListRow
            aria-label={[displayName, ...roles, ...states].join(", ")}
            leading={<Avatar id={userId ?? id} name={displayName} size={34} />}
            onPress={onPress}
            subtitle={roles.join(" · ")}
            title={displayName}
            trailing={
                <>
                    {isHandRaised && <Icon name="hand-right" size={18} tone="warning" />}
                    <Icon
                        name={isCameraOn ? "videocam" : "videocam-off-outline"}
                        size={18}
                        tone="muted"
                    />
                    <Icon
                        name={isMicrophoneOn ? "mic" : "mic-off"}
                        size={18}
                        tone={isMicrophoneOn ? "muted" : "accent"}
                    />
                </>
            }
        />
    );
}
