import type { Call } from "@kontor/client/api";

import { createLocalMedia, useCallActions, useIncomingCall } from "@kontor/client/calls";
import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, CornerBrackets, Overlay, Screen, ScrollBody, Text } from "../../../components";
import { usePlatform } from "../../../platform";
import { ControlButton } from "../DeviceButtons";
import { HangUpButton } from "../HangUpButton";
import { useActiveCall } from "./active-call-context";
import { useOpenCall } from "./use-open-call";

const BUTTON_SIZE = 68;

/** Covers the app while a DM call rings. Android's back button silences it without declining. */
export function IncomingCall(): ReactNode {
    const call = useIncomingCall();
    const activeCallId = useActiveCall().call?.callId;
    const [dismissedId, setDismissedId] = useState<string>();
    if (!call || call.id === activeCallId || call.id === dismissedId) return null;
    return <RingingCall call={call} key={call.id} onDismiss={() => setDismissedId(call.id)} />;
}

function RingingCall({ call, onDismiss }: { call: Call; onDismiss: () => void }): ReactNode {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    const platform = usePlatform();
    const { serverUrl } = useSession();
    const { declineCall, joinCall } = useCallActions();
    const openCall = useOpenCall();
    const isInCall = useActiveCall().call !== null;
    const name = useMember(call.hostId)?.displayName ?? "";

    // The ringtone would take over the audio session of a running call.
    useEffect(
        () => (isInCall ? undefined : platform.callAudio.playRingtone()),
        [isInCall, platform],
    );

    async function acceptCall(): Promise<void> {
        const { roomToken } = await joinCall(call.id);
        const localMedia = createLocalMedia(platform);
        await localMedia.start({ isCameraOn: false });
        openCall(
            { callId: call.id, isGuest: false, serverUrl, title: name },
            localMedia,
            roomToken,
        );
        navigation.navigate("CallRoom");
    }

    return (
        <Overlay onDismiss={onDismiss}>
            <Screen>
                <ScrollBody className="items-center justify-around px-8">
                    <View className="items-center gap-2" role="alert">
                        <View className="mb-6 p-4">
                            <Avatar id={call.hostId} name={name} size={112} />
                            <CornerBrackets />
                        </View>
                        <Text tone="accent" variant="label">
                            {t("incoming.title")}
                        </Text>
                        <Text className="text-center" role="heading" variant="title">
                            {name}
                        </Text>
                        {isInCall && (
                            <Text className="text-center" tone="muted">
                                {t("leavesOtherCall")}
                            </Text>
                        )}
                    </View>
                    <View className="w-full flex-row justify-around">
                        <View className="items-center gap-2">
                            <HangUpButton
                                label={t("incoming.decline")}
                                onPress={() => declineCall(call.id)}
                                size={BUTTON_SIZE}
                            />
                            <Text aria-hidden variant="caption">
                                {t("incoming.decline")}
                            </Text>
                        </View>
                        <View className="items-center gap-2">
                            <ControlButton
                                icon="call"
                                iconSize={30}
                                label={t("incoming.accept")}
                                onPress={acceptCall}
                                size={BUTTON_SIZE}
                                variant="success"
                            />
                            <Text aria-hidden variant="caption">
                                {t("incoming.accept")}
                            </Text>
                        </View>
                    </View>
                </ScrollBody>
            </Screen>
        </Overlay>
    );
}
