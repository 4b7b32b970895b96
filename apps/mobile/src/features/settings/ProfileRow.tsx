import type { ReactNode } from "react";

import { useAccount } from "@kontor/client/members";
import { useConnectionState, useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components";
import { MemberAvatar } from "../people";

export function ProfileRow(): ReactNode {
    const { t } = useTranslation(["settings", "people"]);
    const navigation = useNavigation();
    const { userId } = useSession();
    const { data: account } = useAccount();
    const isConnected = useConnectionState() === "connected";
    return (
        <MenuRow
            leading={<MemberAvatar id={userId} isOnline={isConnected} size={52} />}
            onPress={() => navigation.navigate("Profile")}
            subtitle={account && `${account.org.name} · ${t(`people:role.${account.member.role}`)}`}
            title={account?.member.displayName ?? t("profile.title")}
        />
    );
}
