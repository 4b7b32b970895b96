import type { MailMessage } from "@kontor/client/api";
import type { ResponseMode } from "@kontor/client/mail";
import type { ReactNode } from "react";

import { listOtherRecipients } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, useBottomInset } from "../../../components";
import { useOwnEmail } from "../use-own-email";

const ICONS = {
    forward: "arrow-redo-outline",
    reply: "arrow-undo-outline",
    replyAll: "people-outline",
} as const;

export function ResponseBar({ mail }: { mail: MailMessage }): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const hasOtherRecipients = listOtherRecipients(mail, useOwnEmail()).length > 0;
    const modes: ResponseMode[] = hasOtherRecipients
        ? ["reply", "replyAll", "forward"]
        : ["reply", "forward"];
    return (
        <View
            className="flex-row flex-wrap gap-2 border-t border-border px-3 pt-2"
            style={{ paddingBottom: bottomInset + 8 }}
        >
            {modes.map((mode) => (
                <Button
                    className="grow px-2"
                    icon={ICONS[mode]}
                    isCompact
                    key={mode}
                    label={t(`respond.${mode}`)}
                    onPress={() => navigation.navigate("ComposeMail", { mode, sourceId: mail.id })}
                    variant="secondary"
                />
            ))}
        </View>
    );
}
