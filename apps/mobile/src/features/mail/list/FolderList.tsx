import type { EmptyMailFolderFolder, MailFolder } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useEmptyMailFolder, useMailFolder } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, List, useConfirm } from "../../../components";
import { FOLDER_ICONS } from "../use-mail-actions";
import { MailRow } from "./MailRow";

export function FolderList({ folder }: { folder: MailFolder }): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const { items, query } = useMailFolder(folder);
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
            header={
                isDisposable && items?.length ? <EmptyFolderButton folder={folder} /> : undefined
            }
            items={items}
            query={query}
            renderItem={(mail) => <MailRow mail={mail} />}
        />
    );
}

function EmptyFolderButton({ folder }: { folder: EmptyMailFolderFolder }): ReactNode {
    const { t } = useTranslation(["mail", "common"]);
    const confirm = useConfirm();
    const emptyFolder = useEmptyMailFolder();

    async function confirmAndEmpty(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:delete"),
            message: t("deletion.message"),
            title: t("deletion.folderTitle", { folder: t(`folder.${folder}`) }),
        });
        if (isConfirmed) await emptyFolder.mutateAsync(folder);
    }

    return <Button label={t(`emptyFolder.${folder}`)} onPress={confirmAndEmpty} variant="text" />;
}
