import type { ReactNode } from "react";

import { useLiveCalls } from "@kontor/client/calls";
import { useIsOnline } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";
import { useCopyCallLink } from "../../calls";

export function CallButtons({ callId }: { callId: string }): ReactNode {
    const { t } = useTranslation(["calendar", "calls"]);
    const isOnline = useIsOnline();
    const navigation = useNavigation();
    const copyCallLink = useCopyCallLink();
    const isLive = useLiveCalls().data?.some(({ id }) => id === callId) ?? false;

    async function openCall(): Promise<void> {
        navigation.navigate("Call", { callId });
        if (!isLive) await copyCallLink(callId);
    }

    return (
        <View className="flex-row flex-wrap gap-2">
            <Button
                className="grow"
                icon="videocam"
                isDisabled={!isOnline}
                label={t(isLive ? "joinCall" : "calls:start")}
                onPress={openCall}
            />
            <Button
                className="grow"
                icon="link-outline"
                label={t("copyLink")}
                onPress={() => copyCallLink(callId)}
                variant="secondary"
            />
        </View>
    );
}
