import type { MailItem } from "@kontor/client/mail";

import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";

import { getSelectionRowProps, SwipeRow, useSelectAction } from "../../../components";
import { useMailActions } from "../use-mail-actions";
import { useMailTexts } from "../use-mail-texts";
import { MailRowContent } from "./MailRowContent";

interface MailRowProps {
    /** Undefined unless the list has a selection, during which every row is a checkbox. */
    isSelected?: boolean;
    mail: MailItem;
    onToggle?: (mailId: string) => void;
    showsFolder?: boolean;
}

export const MailRow = memo(function MailRow({
    isSelected,
    mail,
    onToggle,
    showsFolder,
}: MailRowProps): ReactNode {
    const navigation = useNavigation();
    const { deleteAction, fileAction, menuActions } = useMailActions([mail]);
    const subject = useMailTexts().getSubject(mail);
    const isEditable = mail.folder === "drafts" || mail.isQueued;
    const toggleMail = () => onToggle?.(mail.id);
    const selectAction = useSelectAction(toggleMail);

    if (isSelected !== undefined) {
        return (
            <MailRowContent
                isDisabled={mail.isQueued}
                mail={mail}
                {...getSelectionRowProps(isSelected, toggleMail)}
            />
        );
    }

    return (
        <SwipeRow
            leadingAction={fileAction}
            menuActions={onToggle && !mail.isQueued ? [...menuActions, selectAction] : menuActions}
            onPress={() =>
                navigation.navigate(isEditable ? "MailDraft" : "MailMessage", { mailId: mail.id })
            }
            title={subject}
            trailingAction={deleteAction}
        >
            {(rowProps) => <MailRowContent mail={mail} showsFolder={showsFolder} {...rowProps} />}
        </SwipeRow>
    );
});
