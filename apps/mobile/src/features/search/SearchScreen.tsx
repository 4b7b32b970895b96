import { MIN_SEARCH_LENGTH } from "@kontor/client/chat";
import { searchMessagesQueryQueryMax } from "@kontor/client/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    EmptyState,
    FilterChips,
    OfflineBanner,
    Screen,
    ScrollBody,
    SearchField,
    useSearchQuery,
} from "../../components";
import { CombinedResults } from "./CombinedResults";
import { SEARCH_SCOPES, type SearchScope } from "./use-result-groups";

export function SearchScreen(): ReactNode {
    const { t } = useTranslation("search");
    const [text, setText] = useState("");
    const [scope, setScope] = useState<SearchScope>("all");
    const query = useSearchQuery(text);
    return (
        <Screen>
            <BarHeader title={t("title")} />
            <OfflineBanner message={t("offline")} />
            <SearchField
                autoFocus
                className="px-4 pt-3"
                maxLength={searchMessagesQueryQueryMax}
                onChangeText={setText}
                placeholder={t("placeholder")}
                value={text}
            />
            <FilterChips
                onChange={setScope}
                options={SEARCH_SCOPES.map((value) => ({ label: t(`scope.${value}`), value }))}
                value={scope}
            />
            {query.length < MIN_SEARCH_LENGTH ? (
                <ScrollBody className="p-0">
                    <EmptyState
                        icon="search-outline"
                        message={t("start.message")}
                        title={t("start.title")}
                    />
                </ScrollBody>
            ) : (
                <CombinedResults onScopeChange={setScope} query={query} scope={scope} />
            )}
        </Screen>
    );
}
