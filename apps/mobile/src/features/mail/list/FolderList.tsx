import type { EmptyMailFolderFolder, MailFolder } from "@kontor/client/api";
import type { MailItem, useMailFolder } from "@kontor/client/mail";
import type { ReactNode } from "react";

import { useEmptyMailFolder } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, List, type Selection } from "../../../components";
import { TrashNotice } from "../../drive";
import { FOLDER_ICONS } from "../use-mail-actions";
import { MailRow } from "./MailRow";

interface FolderListProps extends ReturnType<typeof useMailFolder> {
    folder: MailFolder;
    selection: Selection<MailItem>;
}

export function FolderList({ folder, items, query, selection }: FolderListProps): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();

    const isDisposable = folder === "junk" || folder === "trash";
    const composeAction = {
        label: t("compose.write"),
        onPress: () => navigation.navigate("ComposeMail"),
    };
    return (
        <List
            empty={
                <EmptyState
                    action={isDisposable || folder === "archive" ? undefined : composeAction}
                    icon={FOLDER_ICONS[folder]}
                    message={t(`empty.${folder}`)}
                    title={t("empty.title")}
                />
            }
            getKey={(mail) => mail.id}
            header={isDisposable && items?.length ? <DisposalNotice folder={folder} /> : undefined}
            items={items}
            query={query}
            renderItem={(mail) => (
                <MailRow
                    isSelected={selection.items?.includes(mail)}
                    mail={mail}
                    onToggle={selection.toggleItem}
                />
            )}
        />
    );
}

function DisposalNotice({ folder }: { folder: EmptyMailFolderFolder }): ReactNode {
    const { t } = useTranslation("mail");
    const { mutateAsync: emptyFolder } = useEmptyMailFolder();
    const junkTexts = {
        label: t("junk.empty"),
        notice: t("junk.notice"),
        question: t("junk.emptyTitle"),
    };
    return (
        <TrashNotice onEmpty={() => emptyFolder(folder)} {...(folder === "junk" && junkTexts)} />
    );
}
