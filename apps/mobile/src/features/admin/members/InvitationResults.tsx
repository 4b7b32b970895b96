import type { Invitation, InvitationBatch } from "@kontor/client/api";
import type { ReactNode } from "react";

import { formatInvitationsCsv } from "@kontor/client/admin";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    Button,
    FormHeader,
    IconButton,
    List,
    MenuRow,
    Screen,
    Text,
    useCopyText,
} from "../../../components";
import { useFormats } from "../../../i18n";
import { usePlatform } from "../../../platform";

interface InvitationResultsProps {
    batch: InvitationBatch;
    onEdit: () => void;
}

export function InvitationResults({
    batch: { invitations, skipped },
    onEdit,
}: InvitationResultsProps): ReactNode {
    const { t } = useTranslation(["admin", "common"]);
    const navigation = useNavigation();
    const { csvExport } = usePlatform();
    const header =
        invitations.length > 0 ? (
            <>
                <Text tone="muted">
                    {t("invite.resultsMessage", { count: invitations.length })}
                </Text>
                <Button
                    icon="download-outline"
                    label={t("invite.export")}
                    onPress={() =>
                        csvExport.shareFile("invitations.csv", formatInvitationsCsv(invitations))
                    }
                    variant="secondary"
                />
            </>
        ) : (
            <>
                <Text tone="muted">{t("invite.noneInvited")}</Text>
                <Button label={t("invite.edit")} onPress={onEdit} variant="secondary" />
            </>
        );
    return (
        <Screen>
            <FormHeader
                submit={{ label: t("common:done"), onPress: () => navigation.goBack() }}
                title={t("invite.resultsTitle")}
            />
            <List
                empty={null}
                getKey={(item) => item.email}
                header={<View className="gap-3 p-4">{header}</View>}
                items={[...skipped, ...invitations]}
                renderItem={(item) =>
                    "link" in item ? (
                        <InvitationRow invitation={item} />
                    ) : (
                        <MenuRow
                            icon="alert-circle-outline"
                            iconTone="warning"
                            subtitle={t(`invite.skipped.${item.reason}`)}
                            subtitleTone="warning"
                            title={item.email}
                        />
                    )
                }
            />
        </Screen>
    );
}

function InvitationRow({
    invitation: { email, expiresAt, link },
}: {
    invitation: Invitation;
}): ReactNode {
    const { t } = useTranslation("admin");
    const { formatDateTime } = useFormats();
    const { links } = usePlatform();
    const copyText = useCopyText();
    return (
        <MenuRow
            action={
                <>
                    <IconButton
                        icon="copy-outline"
                        iconSize={20}
                        label={t("invite.copyLink", { email })}
                        onPress={() => copyText(link)}
                    />
                    <IconButton
                        icon="share-outline"
                        iconSize={20}
                        label={t("invite.shareLink", { email })}
                        onPress={() => links.shareText(link)}
                    />
                </>
            }
            subtitle={t("invite.validUntil", { time: formatDateTime(expiresAt) })}
            title={email}
        />
    );
}
