import type { ReactNode } from "react";

import type { PreJoinState } from "./use-pre-join";

import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import {
    BarHeader,
    Button,
    OfflineBanner,
    ScrollBody,
    StatusBadge,
    Text,
} from "../../../components";
import { useActiveCall } from "../active/active-call-context";
import { CallRefusal } from "../CallRefusal";
import { DarkScreen } from "../DarkScreen";
import { DeviceBanner } from "../DeviceBanner";
import { DeviceButtons } from "../DeviceButtons";
import { TileContent } from "../TileContent";

interface PreJoinProps extends PreJoinState {
    /** Fields above the join button. */
    children?: ReactNode;
    participantCount: number;
    self: { displayName: string; id: string };
    submit: { isLoading?: boolean; onPress: () => unknown };
    subtitle: string;
}

export function PreJoin({
    children,
    localMedia,
    participantCount,
    refusalCode,
    self,
    submit,
    subtitle,
    target,
}: PreJoinProps): ReactNode {
    const { t } = useTranslation("calls");
    const isOnline = useIsOnline();
    const { callId: activeCallId = target.callId } = useActiveCall().call ?? {};
    const { camera, facingMode, isMicrophoneOn, isStarting } = useStore(localMedia.store);

    if (refusalCode !== null) {
        return (
            <DarkScreen>
                <BarHeader backKind="close" title={target.title} />
                <CallRefusal code={refusalCode} onRetry={submit.onPress} />
            </DarkScreen>
        );
    }
    return (
        <DarkScreen>
            <BarHeader backKind="close" subtitle={subtitle} title={target.title} />
            <OfflineBanner message={t("offline")} />
            <DeviceBanner localMedia={localMedia} />
            <ScrollBody className="gap-4">
                <View className="min-h-60 grow justify-between overflow-hidden rounded-row border border-border bg-surface p-3">
                    <TileContent
                        avatarId={self.id}
                        isMirrored={facingMode === "user"}
                        name={self.displayName}
                        track={camera?.track}
                    />
                    <View
                        aria-hidden={isStarting}
                        className={`flex-row ${isStarting ? "opacity-0" : ""}`}
                    >
                        <StatusBadge
                            icon={isMicrophoneOn ? "mic" : "mic-off"}
                            label={t(
                                isMicrophoneOn ? "preJoin.microphoneOn" : "preJoin.microphoneOff",
                            )}
                            tone={isMicrophoneOn ? "success" : "accent"}
                        />
                    </View>
                    <View className="flex-row justify-center gap-3 pb-1">
                        <DeviceButtons localMedia={localMedia} />
                    </View>
                </View>
                <Text className="text-center">
                    {participantCount === 0
                        ? t("preJoin.empty")
                        : t("preJoin.present", { count: participantCount })}
                    {activeCallId !== target.callId && ` ${t("leavesOtherCall")}`}
                </Text>
                {children}
                <Text className="text-center" variant="metadata">
                    {t("encryptionNotice")}
                </Text>
                {/* Last, so that the toast about the copied link does not cover it. */}
                <Button
                    hasBrackets
                    isDisabled={!isOnline || isStarting}
                    label={t("preJoin.join")}
                    {...submit}
                />
            </ScrollBody>
        </DarkScreen>
    );
}
