import type { ReactNode } from "react";

import { useEncryptionProgress, useEncryptionStatus } from "@kontor/client/chat";
import { useMembersById } from "@kontor/client/members";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner, ProgressBar } from "../../../components";
import { useConfirmedReset } from "./use-confirmed-reset";
import { useNameList } from "./use-name-list";

/** What the sender must know before writing in an E2E channel. It sits above the composer. */
export function EncryptionBanners({ channelId }: { channelId: string }): ReactNode {
    const { t } = useTranslation("encryption");
    const navigation = useNavigation();
    const listNames = useNameList();
    const membersById = useMembersById();
    const progress = useEncryptionProgress(channelId);
    const status = useEncryptionStatus(channelId);
    const resetEncryption = useConfirmedReset(channelId);

    if (progress) {
        const label = t(`progress.${progress.kind}`);
        return (
            <>
                <Banner icon="lock-closed-outline" message={label} tone="muted" />
                <ProgressBar label={label} progress={progress.fraction} />
            </>
        );
    }
    if (!status) return null;

    const { changedKeyUserIds, isBroken, unacceptedUserIds } = status;
    const absentUserIds = status.absentUserIds.filter(
        (userId) => membersById.get(userId)?.status === "active",
    );
    const reviewAction = {
        label: t("banner.review"),
        onPress: () => navigation.navigate("ChannelDevices", { channelId }),
    };
    return (
        <>
            {isBroken && (
                <Banner
                    action={{ label: t("reset.confirm"), onPress: resetEncryption }}
                    icon="alert-circle"
                    message={t("banner.broken")}
                    tone="accent"
                />
            )}
            {changedKeyUserIds.length > 0 && (
                <Banner
                    action={reviewAction}
                    icon="alert-circle"
                    message={t("banner.changedKey", listNames(changedKeyUserIds))}
                    tone="accent"
                />
            )}
            {unacceptedUserIds.length > 0 && (
                <Banner
                    action={reviewAction}
                    icon="shield-outline"
                    message={t("banner.unaccepted", listNames(unacceptedUserIds))}
                />
            )}
            {absentUserIds.length > 0 && (
                <Banner
                    icon="eye-off-outline"
                    message={t("banner.absent", listNames(absentUserIds))}
                    tone="muted"
                />
            )}
        </>
    );
}
