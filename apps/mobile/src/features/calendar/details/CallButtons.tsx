import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";
import { useCopyCallLink } from "../../calls";

export function CallButtons({ callId }: { callId: string }): ReactNode {
    const { t } = useTranslation("calendar");
    const navigation = useNavigation();
    const copyCallLink = useCopyCallLink();
    return (
        <View className="flex-row flex-wrap gap-2">
            <Button
                className="grow"
                icon="videocam"
                label={t("joinCall")}
                onPress={() => navigation.navigate("Call", { callId })}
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
