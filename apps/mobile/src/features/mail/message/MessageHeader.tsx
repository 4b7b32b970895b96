import type { MailMessage } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, BarHeader, IconButton } from "../../../components";
import { useMailActions } from "../use-mail-actions";

export function MessageHeader({ mail }: { mail: MailMessage }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { deleteAction, fileAction, menuActions } = useMailActions(mail, () =>
        navigation.goBack(),
    );
    return (
        <>
            <BarHeader
                actions={
                    <>
                        {fileAction && <IconButton {...fileAction} />}
                        <IconButton {...deleteAction} />
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={t("options")}
                            onPress={() => setIsMenuOpen(true)}
                        />
                    </>
                }
            />
            <ActionSheet
                actions={menuActions}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
            />
        </>
    );
}
