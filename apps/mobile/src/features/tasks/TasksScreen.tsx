import type { ReactNode } from "react";

import { TaskStatus } from "@kontor/client/api";
import { listTasksQueryQueryMax } from "@kontor/client/schemas";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    FilterChips,
    IconButton,
    OfflineBanner,
    OptionChip,
    Screen,
    SearchField,
    useSearchQuery,
} from "../../components";
import { TaskList } from "./TaskList";

const FILTERS = ["mine", "team"] as const;
const STATUSES = [undefined, ...Object.values(TaskStatus)];

export function TasksScreen(): ReactNode {
    const { t } = useTranslation(["tasks", "common"]);
    const navigation = useNavigation();
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>("mine");
    const [status, setStatus] = useState<TaskStatus>();

    // Null while the search field is hidden.
    const [searchText, setSearchText] = useState<string | null>(null);
    const query = useSearchQuery(searchText ?? "");

    return (
        <Screen>
            <BarHeader
                actions={
                    <>
                        <IconButton
                            icon={searchText === null ? "search-outline" : "close"}
                            label={searchText === null ? t("common:search") : t("closeSearch")}
                            onPress={() => setSearchText(searchText === null ? "" : null)}
                        />
                        <IconButton
                            icon="add"
                            label={t("newTask")}
                            onPress={() => navigation.navigate("NewTask")}
                            variant="accent"
                        />
                    </>
                }
                title={t("title")}
            />
            <OfflineBanner message={t("offline")} />
            {searchText !== null && (
                <SearchField
                    autoFocus
                    className="px-4 pt-2"
                    maxLength={listTasksQueryQueryMax}
                    onChangeText={setSearchText}
                    placeholder={t("search")}
                    value={searchText}
                />
            )}
            <FilterChips
                onChange={setFilter}
                options={FILTERS.map((value) => ({ label: t(`filter.${value}`), value }))}
                value={filter}
            >
                <OptionChip
                    onChange={setStatus}
                    options={STATUSES.map((value) => ({
                        label: t(`status.${value ?? "any"}`),
                        value,
                    }))}
                    title={t("status.title")}
                    value={status}
                />
            </FilterChips>
            <TaskList
                filter={filter}
                key={filter}
                query={query === "" ? undefined : query}
                status={status}
            />
        </Screen>
    );
}
