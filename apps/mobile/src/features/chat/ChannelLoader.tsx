import type { ReactNode } from "react";

import { type ChannelSummary, useChannel } from "@kontor/client/chat";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, QueryFallback, Screen } from "../../components";

export type ChannelScreenProps = StaticScreenProps<{ channelId: string }>;

interface ChannelLoaderProps {
    channelId: string;
    children: (channel: ChannelSummary) => ReactNode;
}

/** The root of a screen about one channel, with its loading, error and no-access states. */
export function ChannelLoader({ channelId, children }: ChannelLoaderProps): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const query = useChannel(channelId);

    if (query.data) return <Screen>{children(query.data)}</Screen>;
    return (
        <Screen>
            <BarHeader />
            {query.data === null ? (
                <EmptyState
                    action={{
                        label: t("noAccess.action"),
                        onPress: () =>
                            navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" })),
                    }}
                    icon="lock-closed-outline"
                    message={t("noAccess.message")}
                    title={t("noAccess.title")}
                />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
