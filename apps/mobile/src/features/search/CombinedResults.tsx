import type { ReactNode } from "react";

import { useSearchConsent } from "@kontor/client/chat";
import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Banner, List, SectionLabel, Text } from "../../components";
import { NoDeviceResults, SearchConsentBanner } from "../chat";
import { useItemRows } from "../drive";
import {
    type ResultGroup,
    type ResultRow,
    type SearchScope,
    SERVER_SCOPES,
    useResultGroups,
} from "./use-result-groups";

const OVERVIEW_ROW_COUNT = 3;

interface CombinedResultsProps {
    onScopeChange: (scope: SearchScope) => void;
    query: string;
    scope: SearchScope;
}

/** The scope `all` shows the first rows of every group. Any other scope pages through one group. */
export function CombinedResults({ onScopeChange, query, scope }: CombinedResultsProps): ReactNode {
    const { t } = useTranslation(["search", "common"]);
    const isOnline = useIsOnline();
    const driveRows = useItemRows();
    const consent = useSearchConsent(query);
    const includesServer = consent.status === "granted" || SERVER_SCOPES.includes(scope);
    const isServerSkipped = !includesServer && (scope === "all" || scope === "messages");
    const groups = useResultGroups({ includesServer, query }, driveRows.renderItem);
    const selectedGroup = groups.find((group) => group.scope === scope);
    const requests = (selectedGroup ? [selectedGroup] : groups).flatMap(
        ({ request }) => request ?? [],
    );
    // Offline, the overview shows what the device has, and the offline banner says so.
    const reportsFailures = isOnline || selectedGroup !== undefined;
    const failedRequests = requests.filter(({ isError }) => isError && reportsFailures);
    const rows = selectedGroup?.rows ?? groups.flatMap(listOverviewRows);
    const isIncomplete = failedRequests.length > 0 || requests.some(({ isFetching }) => isFetching);
    const refetch = () => Promise.all(requests.map((request) => request.refetch()));

    function listOverviewRows(group: ResultGroup): ResultRow[] {
        if (group.rows.length === 0) return [];
        const heading = {
            key: group.scope,
            render: () => (
                <GroupHeading group={group} onShowAll={() => onScopeChange(group.scope)} />
            ),
            type: "heading",
        };
        return [heading, ...group.rows.slice(0, OVERVIEW_ROW_COUNT)];
    }

    return (
        <View className="flex-1">
            {isServerSkipped && <SearchConsentBanner consent={consent} />}
            {failedRequests.length > 0 && rows.length > 0 && (
                <Banner
                    action={{ label: t("common:retry"), onPress: refetch }}
                    icon="alert-circle-outline"
                    message={t("incomplete")}
                />
            )}
            <List
                empty={<NoDeviceResults />}
                getItemType={(row) => row.type}
                getKey={(row) => row.key}
                isFiltered={!isServerSkipped}
                items={rows.length === 0 && isIncomplete ? undefined : rows}
                key={scope}
                query={
                    selectedGroup?.request ?? {
                        error: failedRequests[0]?.error,
                        // A spinner follows the rows until every group has answered.
                        isFetchingNextPage: requests.some(({ isFetching }) => isFetching),
                        refetch,
                    }
                }
                renderItem={(row) => row.render()}
            />
            {driveRows.menu}
        </View>
    );
}

function GroupHeading({
    group,
    onShowAll,
}: {
    group: ResultGroup;
    onShowAll: () => void;
}): ReactNode {
    const { t } = useTranslation("search");
    const label = t(`scope.${group.scope}`);
    const hasMoreRows = group.rows.length > OVERVIEW_ROW_COUNT || group.request?.hasNextPage;
    return (
        <View className="-mb-2 min-h-11 flex-row items-center justify-between">
            <SectionLabel className="pt-0" label={label} />
            {hasMoreRows && (
                <Pressable
                    aria-label={t("showAllOf", { label })}
                    className="min-h-11 justify-center pl-4 active:opacity-60"
                    onPress={onShowAll}
                    role="button"
                >
                    <Text className="font-semibold" tone="accent" variant="caption">
                        {t("showAll")}
                    </Text>
                </Pressable>
            )}
        </View>
    );
}
