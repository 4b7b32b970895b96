import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton, type SheetAction } from "../../components";
import { type MailSelection, useMailActions } from "./use-mail-actions";

interface MailActionButtonsProps {
    extraActions?: SheetAction[];
    mails: MailSelection;
    onDone: () => void;
}

/** The header buttons of an open message or of a selection. */
export function MailActionButtons({
    extraActions = [],
    mails,
    onDone,
}: MailActionButtonsProps): ReactNode {
    const { t } = useTranslation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { deleteAction, fileAction, menuActions } = useMailActions(mails, onDone);
    return (
        <>
            {fileAction && <IconButton {...fileAction} />}
            <IconButton {...deleteAction} />
            <IconButton
                icon="ellipsis-horizontal"
                label={t("options")}
                onPress={() => setIsMenuOpen(true)}
            />
            <ActionSheet
                actions={[...menuActions, ...extraActions]}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
            />
        </>
    );
}
