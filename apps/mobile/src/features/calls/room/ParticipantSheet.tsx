import type { CallParticipant, RoomState } from "@kontor/client/api";
import type { ReactNode } from "react";

import { isViewerHost, useCallActions } from "@kontor/client/calls";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction, useConfirm } from "../../../components";

interface ParticipantSheetProps {
    isPinned: boolean;
    onClose: () => void;
    onPin: (participantId: string | null) => void;
    participant: CallParticipant;
    room: RoomState;
}

export function ParticipantSheet(props: ParticipantSheetProps): ReactNode {
    const { participant, room } = props;
    const canModerate = isViewerHost(room) && participant.id !== room.self.participantId;
    return canModerate ? <HostActions {...props} /> : <Actions {...props} />;
}

function Actions({
    hostActions = [],
    isPinned,
    onClose,
    onPin,
    participant,
}: ParticipantSheetProps & { hostActions?: (false | SheetAction)[] }): ReactNode {
    const { t } = useTranslation("calls");
    const pinAction: SheetAction = {
        icon: "pin-outline",
        label: t(isPinned ? "participants.unpin" : "participants.pin"),
        onPress: () => onPin(isPinned ? null : participant.id),
    };
    return (
        <ActionSheet
            actions={[pinAction, ...hostActions]}
            isOpen
            onClose={onClose}
            title={participant.displayName}
        />
    );
}

function HostActions(props: ParticipantSheetProps): ReactNode {
    const { t } = useTranslation(["calls", "common"]);
    const { muteParticipant, removeParticipant } = useCallActions();
    const confirm = useConfirm();
    const { participant, room } = props;

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:remove"),
            message: t(participant.userId === null ? "removal.guest" : "removal.member"),
            title: t("removal.title", { name: participant.displayName }),
        });
        if (isConfirmed) await removeParticipant(room.callId, participant.id);
    }

    return (
        <Actions
            {...props}
            hostActions={[
                participant.isMicrophoneOn && {
                    icon: "mic-off-outline",
                    label: t("participants.mute"),
                    onPress: () => muteParticipant(room.callId, participant.id),
                },
                {
                    icon: "person-remove-outline",
                    isDestructive: true,
                    label: t("participants.remove"),
                    onPress: confirmRemoval,
                },
            ]}
        />
    );
}
