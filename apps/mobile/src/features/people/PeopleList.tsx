import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useDirectorySync, useMemberSearch } from "@kontor/client/members";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import {
    type ButtonAction,
    EmptyState,
    QueryFallback,
    SearchField,
    useBottomInset,
} from "../../components";

export interface PeopleListOptions {
    /** Offered when there is no member to choose. */
    emptyAction?: ButtonAction;
    excludedIds?: readonly string[];
    /** Scrolls above the search field, sets its own padding, and stays mounted while searching. */
    header?: ReactNode;
}

interface PeopleListProps extends PeopleListOptions {
    /** These members are listed even if they are no longer active, so that they can be deselected. */
    retainedIds?: readonly string[];
    includesInactive?: boolean;
    renderMember: (member: Member) => ReactNode;
}

export function PeopleList({
    emptyAction,
    excludedIds,
    header,
    includesInactive = false,
    renderMember,
    retainedIds,
}: PeopleListProps): ReactNode {
    const { t } = useTranslation("people");
    const bottomInset = useBottomInset();
    const [searchText, setSearchText] = useState("");
    const excludedIdSet = new Set(excludedIds);
    const retainedIdSet = new Set(retainedIds);
    const members = useMemberSearch(searchText, "all").filter(
        ({ id, status }) =>
            !excludedIdSet.has(id) &&
            (includesInactive || status === "active" || retainedIdSet.has(id)),
    );
    return (
        <FlashList
            contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
            data={members}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            keyExtractor={(member) => member.id}
            ListEmptyComponent={
                <NoPeople action={emptyAction} isSearching={searchText.trim() !== ""} />
            }
            ListHeaderComponent={
                <>
                    {header}
                    <SearchField
                        className="px-4 pb-1 pt-2"
                        onChangeText={setSearchText}
                        placeholder={t("search")}
                        value={searchText}
                    />
                </>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <View className="px-4 py-1">{renderMember(item)}</View>}
            renderScrollComponent={KeyboardAwareScrollView}
        />
    );
}

function NoPeople({
    action,
    isSearching,
}: {
    action?: ButtonAction;
    isSearching: boolean;
}): ReactNode {
    const { t } = useTranslation("people");
    const directory = useDirectorySync();
    if (!directory.isLoaded) {
        return <QueryFallback query={directory} />;
    }
    const state = isSearching ? "noMatch" : "empty";
    return (
        <EmptyState
            action={isSearching ? undefined : action}
            icon="people-outline"
            message={t(`${state}.message`)}
            title={t(`${state}.title`)}
        />
    );
}
