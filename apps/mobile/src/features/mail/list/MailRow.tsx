import type { MailItem } from "@kontor/client/mail";

import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type SheetAction, SwipeRow } from "../../../components";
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
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const { deleteAction, fileAction, menuActions } = useMailActions([mail]);
    const subject = useMailTexts().getSubject(mail);
    const isEditable = mail.folder === "drafts" || mail.isQueued;
    const selectAction: SheetAction = {
        icon: "checkmark-circle-outline",
        label: t("selection.start"),
        onPress: () => onToggle?.(mail.id),
    };

    if (isSelected !== undefined) {
        return (
            <MailRowContent
                aria-checked={isSelected}
                isDisabled={mail.isQueued}
                isHighlighted={isSelected}
                leading={
                    <View className="w-10 items-center">
                        <Icon
                            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                            size={28}
                            tone={isSelected ? "accent" : "muted"}
                        />
                    </View>
                }
                mail={mail}
                onPress={selectAction.onPress}
                role="checkbox"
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
