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

/** Messages of one folder. */
export type MailSelection = [MailItem, ...MailItem[]];

/** `onDone` runs after each action, so that the message's screen or the selection can close. */
export function useMailActions(mails: MailSelection, onDone?: () => void): MailActions {
    const { t } = useTranslation(["mail", "common"]);
    const { deleteMail, updateMail } = useSession().services.mail;
    const { showToast } = useToast();
    const confirm = useConfirm();

    function createMoveAction(sourceFolder: TargetFolder, folder: TargetFolder): SheetAction {
        // Archive and Trash hold sent and received messages, and each returns to its own folder.
        const getTargetFolder = (mail: MailItem) =>
            folder === "inbox" || folder === "sent" ? getHomeFolder(mail) : folder;

        async function undoMove(): Promise<void> {
            for (const mail of mails) {
                await updateMail(
                    { ...mail, folder: getTargetFolder(mail) },
                    { folder: sourceFolder },
                );
            }
        }

        return {
            icon: FOLDER_ICONS[folder],
            label: t(`move.${folder}`),
            async onPress() {
                for (const mail of mails) await updateMail(mail, { folder: getTargetFolder(mail) });
                onDone?.();
                showToast(t(`moved.${folder}`), { label: t("common:undo"), onPress: undoMove });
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
                title: t("deletion.title", { count: mails.length }),
            });
            if (isConfirmed) {
                for (const { id } of mails) await deleteMail(id);
                onDone?.();
            }
        },
    };

    const [{ folder, isQueued }] = mails;
    if (folder === "drafts" || isQueued) {
        return { deleteAction: permanentDeleteAction, menuActions: [] };
    }

    const homeFolder = getHomeFolder(mails[0]);
    const isRead = mails.every(({ read }) => read);
    const readAction: SheetAction = {
        icon: isRead ? "mail-unread-outline" : "mail-open-outline",
        label: t(isRead ? "markUnread" : "markRead"),
        async onPress() {
            for (const mail of mails) await updateMail(mail, { read: !isRead });
            onDone?.();
        },
    };
    const canMarkJunk = folder !== "junk" && mails.every(({ origin }) => origin !== "own");
    return {
        fileAction: createMoveAction(folder, folder === homeFolder ? "archive" : homeFolder),
        deleteAction:
            folder === "trash" ? permanentDeleteAction : createMoveAction(folder, "trash"),
        menuActions: canMarkJunk ? [readAction, createMoveAction(folder, "junk")] : [readAction],
    };
}

function getHomeFolder({ origin }: MailItem): TargetFolder {
    return origin === "own" ? "sent" : "inbox";
}
