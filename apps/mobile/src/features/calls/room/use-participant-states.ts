import type { CallParticipant } from "@kontor/client/api";

import { useTranslation } from "react-i18next";

/** Returns the states that a tile or a row shows as icons, as text for screen readers. */
export function useParticipantStates(participant: CallParticipant): string[] {
    const { t } = useTranslation("calls");
    return [
        !participant.isConnected && t("phase.connecting"),
        !participant.isMicrophoneOn && t("participants.muted"),
        participant.isHandRaised && t("participants.handRaised"),
    ].filter((state) => state !== false);
}
