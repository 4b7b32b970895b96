import type { ActiveCall } from "../active/active-call-context";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { BarHeader, IconButton } from "../../../components";
import { usePlatform } from "../../../platform";
import { useCallStatus } from "../active/use-call-status";
import { CallOptionsSheet } from "./CallOptionsSheet";

export function RoomHeader({ call }: { call: ActiveCall }): ReactNode {
    const { t } = useTranslation("calls");
    const { callAudio } = usePlatform();
    const status = useCallStatus(call.session);
    const isSpeakerOn = useStore(call.speakerStore);
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    function toggleSpeaker(): void {
        callAudio.setSpeakerOn(!isSpeakerOn);
        call.speakerStore.setState(!isSpeakerOn);
    }

    return (
        <>
            <BarHeader
                actions={
                    <>
                        <IconButton
                            icon={isSpeakerOn ? "volume-high-outline" : "ear-outline"}
                            label={t(isSpeakerOn ? "controls.useEarpiece" : "controls.useSpeaker")}
                            onPress={toggleSpeaker}
                        />
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={t("controls.options")}
                            onPress={() => setIsMenuOpen(true)}
                        />
                    </>
                }
                backKind={call.isGuest ? "close" : "minimise"}
                subtitle={status}
                title={call.title}
            />
            {isMenuOpen && <CallOptionsSheet call={call} onClose={() => setIsMenuOpen(false)} />}
        </>
    );
}
