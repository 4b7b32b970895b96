import type { ReactNode } from "react";

import { useMailSearch } from "@kontor/client/mail";
import { searchMailQueryQueryMax } from "@kontor/client/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    EmptyState,
    List,
    OfflineBanner,
    Screen,
    SearchField,
    useSearchQuery,
} from "../../../components";
import { MailRow } from "./MailRow";

export function MailSearchScreen(): ReactNode {
    const { t } = useTranslation("mail");
    const [text, setText] = useState("");
    const searchText = useSearchQuery(text);
    const query = useMailSearch(searchText);
    return (
        <Screen>
            <BarHeader title={t("search.title")} />
            <OfflineBanner message={t("search.offline")} />
            <SearchField
                autoFocus
                className="px-4 pb-1 pt-3"
                maxLength={searchMailQueryQueryMax}
                onChangeText={setText}
                value={text}
            />
            {searchText === "" ? (
                <EmptyState
                    icon="search-outline"
                    message={t("search.hint")}
                    title={t("search.scope")}
                />
            ) : (
                <List
                    empty={null}
                    getKey={(mail) => mail.id}
                    isFiltered
                    items={query.data}
                    query={query}
                    renderItem={(mail) => (
                        <MailRow mail={mail} showsFolder={mail.folder !== "inbox"} />
                    )}
                />
            )}
        </Screen>
    );
}
