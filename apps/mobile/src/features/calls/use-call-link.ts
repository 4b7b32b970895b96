import { useCallActions } from "@kontor/client/calls";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCopyText } from "../../components";

export function useCopyCallLink(): (callId: string) => Promise<void> {
    const { t } = useTranslation("calls");
    const { getLink } = useCallActions();
    const copyText = useCopyText();
    return async (callId) => copyText(await getLink(callId), t("link.copied"));
}

/** Returns a function that creates a call, copies its invite link and opens the pre-join screen. */
export function useStartCall(): (channelId?: string) => Promise<void> {
    const navigation = useNavigation();
    const { createCall } = useCallActions();
    const copyCallLink = useCopyCallLink();
    return async (channelId) => {
        const callId = await createCall(channelId);
        navigation.navigate("Call", { callId });
        await copyCallLink(callId);
    };
}
