import type { ReactNode } from "react";

import { useDirectorySync, useMemberSearch } from "@kontor/client/members";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    FilterChips,
    IconButton,
    List,
    ListRow,
    OfflineBanner,
    Screen,
    SearchField,
    useOpenMoreScreen,
} from "../../../components";
import { MemberAvatar } from "../../people";
import { MemberBadge } from "./MemberBadge";

const STATUS_FILTERS = ["all", "active", "invited", "deactivated"] as const;

export function MembersScreen(): ReactNode {
    const { t } = useTranslation(["admin", "people"]);
    const navigation = useNavigation();
    const openMoreScreen = useOpenMoreScreen();
    const [searchText, setSearchText] = useState("");
    const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>("all");
    const directory = useDirectorySync();
    const members = useMemberSearch(searchText, status);
    return (
        <Screen>
            <BarHeader
                actions={
                    <IconButton
                        icon="add"
                        label={t("invite.title")}
                        onPress={() => navigation.navigate("InviteMembers")}
                        variant="accent"
                    />
                }
                title={t("members.title")}
            />
            <OfflineBanner />
            <SearchField
                className="px-4 pt-3"
                onChangeText={setSearchText}
                placeholder={t("members.search")}
                value={searchText}
            />
            <FilterChips
                onChange={setStatus}
                options={STATUS_FILTERS.map((value) => ({
                    label: t(`people:status.${value}`),
                    value,
                }))}
                value={status}
            />
            <List
                empty={null}
                getKey={(member) => member.id}
                isFiltered
                items={directory.isLoaded ? members : undefined}
                query={directory}
                renderItem={(member) => (
                    <ListRow
                        leading={<MemberAvatar id={member.id} />}
                        onPress={() =>
                            openMoreScreen({
                                params: { userId: member.id },
                                screen: "MemberDetails",
                            })
                        }
                        subtitle={member.email}
                        title={member.displayName}
                        trailing={<MemberBadge member={member} />}
                    />
                )}
            />
        </Screen>
    );
}
