import type { ReactNode } from "react";

import { useLiveCalls, useRecentCalls, useUpcomingCalls } from "@kontor/client/calls";
import { useMembersById } from "@kontor/client/members";
import { useIsOnline } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    Button,
    EmptyState,
    List,
    OfflineBanner,
    Screen,
    SectionLabel,
    Text,
    TitleHeader,
} from "../../../components";
import { useFormats } from "../../../i18n";
import { LiveCallCard } from "../LiveCallCard";
import { useStartCall } from "../use-call-link";
import { useCallTitle } from "../use-call-title";
import { type CallListItem, listCallItems } from "./call-list-items";
import { RecentCallRow, UpcomingCallRow } from "./CallRows";

export function CallsScreen(): ReactNode {
    const { t } = useTranslation(["calls", "common"]);
    const { formatDay } = useFormats();
    const members = useMembersById();
    const getTitle = useCallTitle();
    const live = useLiveCalls();
    const upcoming = useUpcomingCalls();
    const recent = useRecentCalls();
    const items =
        recent.data &&
        upcoming.data &&
        listCallItems({
            hasMoreUpcoming: upcoming.hasNextPage,
            live: live.data ?? [],
            recent: recent.data,
            upcoming: upcoming.data,
        });

    function renderItem(item: CallListItem): ReactNode {
        switch (item.type) {
            case "section":
                return <SectionLabel label={t(`sections.${item.key}`)} />;
            case "day":
                return <SectionLabel label={formatDay(item.key)} />;
            case "live":
                return (
                    <LiveCallCard call={item.call}>
                        <Text className="text-[17px]" numberOfLines={2} variant="barTitle">
                            {getTitle(item.call)}
                        </Text>
                        <Text variant="caption">
                            {t("hostedBy", { name: members.get(item.call.hostId)?.displayName })}
                        </Text>
                    </LiveCallCard>
                );
            case "upcoming":
                return <UpcomingCallRow call={item.call} title={getTitle(item.call)} />;
            case "more-upcoming":
                return (
                    <Button
                        label={t("common:loadMore")}
                        onPress={() => upcoming.fetchNextPage()}
                        variant="text"
                    />
                );
            case "recent":
                return <RecentCallRow call={item.call} title={getTitle(item.call)} />;
        }
    }

    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <OfflineBanner message={t("offline")} />
            <StartButtons hasBrackets={items !== undefined && items.length > 0} />
            <List
                empty={
                    <EmptyState
                        icon="videocam-outline"
                        message={t("empty.message")}
                        title={t("empty.title")}
                    />
                }
                getItemType={(item) => item.type}
                getKey={(item) => `${item.type}:${item.key}`}
                items={items}
                onRefresh={() =>
                    Promise.all([live.refetch(), upcoming.refetch(), recent.refetch()])
                }
                query={upcoming.data ? recent : upcoming}
                renderItem={renderItem}
            />
        </Screen>
    );
}

function StartButtons({ hasBrackets }: { hasBrackets: boolean }): ReactNode {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const startCall = useStartCall();
    return (
        <View className="flex-row flex-wrap gap-3 px-4 pb-1.5 pt-2">
            <Button
                className="min-w-[45%] grow px-2"
                hasBrackets={hasBrackets}
                icon="videocam"
                isDisabled={!isOnline}
                label={t("start")}
                onPress={() => startCall()}
            />
            <Button
                className="min-w-[45%] grow px-2"
                icon="link-outline"
                isDisabled={!isOnline}
                label={t("link.join")}
                onPress={() => navigation.navigate("JoinWithLink")}
                variant="secondary"
            />
        </View>
    );
}
