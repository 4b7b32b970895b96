import type { DriveItem, DriveShare } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionSheet, useConfirm, useToast } from "../../../components";

interface AccessSheetProps {
    item: DriveItem;
    onClose: () => void;
    share: DriveShare;
}

export function AccessSheet({
    item,
    onClose,
    share: { access, userId },
}: AccessSheetProps): ReactNode {
    const { t } = useTranslation(["drive", "common"]);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { showToast } = useToast();
    const session = useSession();
    const { revokeShare, shareItem } = session.services.drive;
    const member = useMember(userId);
    const isOwnShare = userId === session.userId;
    const otherAccess = access === "view" ? "edit" : "view";

    async function revokeWithUndo(): Promise<void> {
        await revokeShare(item.id, userId);
        showToast(t("toast.revoked"), {
            label: t("common:undo"),
            onPress: () => shareItem(item.id, [userId], access),
        });
    }

    async function confirmLeaving(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:remove"),
            message: t("share.leaveMessage", { name: item.name }),
            title: t("share.leaveTitle"),
        });
        if (!isConfirmed) return;
        await revokeShare(item.id, userId);
        navigation.goBack();
    }

    return (
        <ActionSheet
            actions={[
                !isOwnShare && {
                    icon: otherAccess === "edit" ? "create-outline" : "eye-outline",
                    label: t(`share.change.${otherAccess}`),
                    onPress: () => shareItem(item.id, [userId], otherAccess),
                },
                {
                    icon: "person-remove-outline",
                    isDestructive: true,
                    label: t("share.revoke"),
                    onPress: isOwnShare ? confirmLeaving : revokeWithUndo,
                },
            ]}
            isOpen
            onClose={onClose}
            title={member?.displayName}
        />
    );
}
