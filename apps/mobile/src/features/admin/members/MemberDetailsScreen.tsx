import type { Member } from "@kontor/client/api";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useAccount, useDirectorySync, useMember } from "@kontor/client/members";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    BarHeader,
    EmptyState,
    MenuRow,
    OfflineBanner,
    QueryFallback,
    Screen,
    ScrollBody,
    Section,
    Text,
    useOpenMoreScreen,
} from "../../../components";
import { MemberAvatar } from "../../people";
import { EraseSection } from "../erasure/EraseSection";
import { ErasureStatus } from "../erasure/ErasureStatus";
import { UnlinkSsoRow } from "../sso/UnlinkSsoRow";
import { MemberBadge } from "./MemberBadge";
import { MemberStatusSection } from "./MemberStatusSection";
import { RenewInvitationRow } from "./RenewInvitationRow";
import { ResetCodeRow } from "./ResetCodeRow";
import { RoleRow } from "./RoleRow";

export function MemberDetailsScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
    const { t } = useTranslation("admin");
    const member = useMember(route.params.userId);
    return (
        <Screen>
            <BarHeader title={t("member.title")} />
            <OfflineBanner />
            {member ? <MemberDetails key={member.id} member={member} /> : <MissingMember />}
        </Screen>
    );
}

function MemberDetails({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation(["admin", "settings"]);
    const openMoreScreen = useOpenMoreScreen();
    const ssoEnabled = useAccount().data?.org.ssoEnabled;
    if (member.status === "erased") {
        return <ErasureStatus userId={member.id} />;
    }
    return (
        <ScrollBody>
            <View className="items-center pt-2">
                <MemberAvatar id={member.id} size={72} />
                <Text className="pt-3 text-center" role="heading" variant="heading">
                    {member.displayName}
                </Text>
                <Text className="pb-2 text-center" selectable tone="muted">
                    {member.email}
                </Text>
                <MemberBadge member={member} />
            </View>
            <Section label={t("member.access")}>
                <RoleRow member={member} />
                {member.status === "invited" && <RenewInvitationRow member={member} />}
                {member.status === "active" && (
                    <>
                        <MenuRow
                            icon="phone-portrait-outline"
                            onPress={() =>
                                openMoreScreen({ params: { userId: member.id }, screen: "Devices" })
                            }
                            title={t("settings:devices.title")}
                        />
                        {ssoEnabled ? (
                            <UnlinkSsoRow member={member} />
                        ) : (
                            <ResetCodeRow member={member} />
                        )}
                    </>
                )}
            </Section>
            <MemberStatusSection member={member} />
            {member.status === "deactivated" && <EraseSection userId={member.id} />}
        </ScrollBody>
    );
}

function MissingMember(): ReactNode {
    const { t } = useTranslation("admin");
    const directory = useDirectorySync();
    return directory.isLoaded ? (
        <EmptyState
            icon="person-outline"
            message={t("member.missing.message")}
            title={t("member.missing.title")}
        />
    ) : (
        <QueryFallback query={directory} />
    );
}
