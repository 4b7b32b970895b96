import type { MailChange, MailItem } from "@kontor/client/mail";

import type { IconName, SheetAction } from "../../components";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "../../components";

type TargetFolder = NonNullable<MailChange["folder"]>;

export const FOLDER_ICONS = {
    archive: "archive-outline",
    drafts: "document-text-outline",
    inbox: "file-tray-outline",
    junk: "warning-outline",
    sent: "paper-plane-outline",
    trash: "trash-outline",
} satisfies Record<MailItem["folder"], IconName>;

interface MailActions {
    /** Archives the message, or returns it to Inbox or Sent. A draft has none. */
    fileAction?: SheetAction;
    deleteAction: SheetAction;
    menuActions: SheetAction[];
}

/** `onDone` runs after each action, so that the message's screen can close. */
export function useMailActions(mail: MailItem, onDone?: () => void): MailActions {
    const { t } = useTranslation(["mail", "common"]);
    const { deleteMail, updateMail } = useSession().services.mail;
    const { showToast } = useToast();
    const confirm = useConfirm();

    function createMoveAction(sourceFolder: TargetFolder, folder: TargetFolder): SheetAction {
        return {
            icon: FOLDER_ICONS[folder],
            label: t(`move.${folder}`),
            async onPress() {
                await updateMail(mail, { folder });
                onDone?.();
                showToast(t(`moved.${folder}`), {
                    label: t("common:undo"),
                    onPress: () => updateMail({ ...mail, folder }, { folder: sourceFolder }),
                });
            },
        };
    }

    const permanentDeleteAction: SheetAction = {
        icon: "trash-outline",
        isDestructive: true,
        label: t("common:delete"),
        async onPress() {
            const isConfirmed = await confirm({
                confirmLabel: t("common:delete"),
                message: t("deletion.message"),
                title: t("deletion.title"),
            });
            if (isConfirmed) {
                await deleteMail(mail.id);
                onDone?.();
            }
        },
    };
    const { folder } = mail;
    if (folder === "drafts" || mail.isQueued) {
        return { deleteAction: permanentDeleteAction, menuActions: [] };
    }

    const homeFolder = mail.origin === "own" ? "sent" : "inbox";
    const readAction: SheetAction = {
        icon: mail.read ? "mail-unread-outline" : "mail-open-outline",
        label: t(mail.read ? "markUnread" : "markRead"),
        async onPress() {
            await updateMail(mail, { read: !mail.read });
            onDone?.();
        },
    };
    const canMarkJunk = folder !== "junk" && mail.origin !== "own";
    return {
        fileAction: createMoveAction(folder, folder === homeFolder ? "archive" : homeFolder),
        deleteAction:
            folder === "trash" ? permanentDeleteAction : createMoveAction(folder, "trash"),
        menuActions: canMarkJunk ? [readAction, createMoveAction(folder, "junk")] : [readAction],
    };
}
