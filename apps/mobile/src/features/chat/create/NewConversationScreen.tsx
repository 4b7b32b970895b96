import type { ReactNode } from "react";

import { useOpenDirectMessage } from "@kontor/client/chat";
import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormHeader, MenuRow, OfflineBanner, Screen, SectionLabel } from "../../../components";
import { PersonPicker } from "../../people";
import { EncryptionSwitch } from "../encryption/EncryptionSwitch";
import { useEncryptionChoice } from "../encryption/use-encryption-choice";
import { useShowNewConversation } from "./use-show-new-conversation";

export function NewConversationScreen(): ReactNode {
    const { t } = useTranslation(["chat", "admin", "encryption"]);
    const navigation = useNavigation();
    const { userId } = useSession();
    const [e2e, setE2e] = useEncryptionChoice();
    const openDirectMessage = useOpenDirectMessage(e2e);
    const showConversation = useShowNewConversation();
    const isAdmin = useMember(userId)?.role === "admin";
    const inviteAction = {
        label: t("admin:invite.title"),
        onPress: () => navigation.navigate("InviteMembers"),
    };

    return (
        <Screen>
            <FormHeader title={t("create.conversation")} />
            <OfflineBanner message={t("create.offline")} />
            <PersonPicker
                emptyAction={isAdmin ? inviteAction : undefined}
                excludedIds={[userId]}
                header={
                    <View className="gap-2 px-4 pb-2 pt-4">
                        <MenuRow
                            icon="people-outline"
                            iconTone="accent"
                            onPress={() => navigation.navigate("NewChannel")}
                            subtitle={t("create.channelHint")}
                            title={t("create.channel")}
                        />
                        <SectionLabel label={t("create.directMessage")} />
                        <EncryptionSwitch
                            hint={t("encryption:hint.dm")}
                            onChange={setE2e}
                            value={e2e ?? false}
                        />
                    </View>
                }
                onSelect={async (member) =>
                    showConversation(await openDirectMessage.mutateAsync(member.id))
                }
            />
        </Screen>
    );
}
