import type { MailMessage } from "@kontor/client/api";
import type { ResponseMode } from "@kontor/client/mail";
import type { ReactNode } from "react";

import { listOtherRecipients } from "@kontor/client/mail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text, useBottomInset } from "../../../components";
import { useOwnEmail } from "../use-own-email";

const ICONS = {
    forward: "arrow-redo-outline",
    reply: "arrow-undo-outline",
    replyAll: "people-outline",
} as const;

/** Each icon is above its label, so that three German or French buttons fit in 320 points. */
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
            className="flex-row gap-2 border-t border-border px-3 pt-2"
            style={{ paddingBottom: bottomInset + 8 }}
        >
            {modes.map((mode) => (
                <Pressable
                    aria-label={t(`respond.${mode}`)}
                    className="min-h-12 shrink grow items-center justify-center gap-0.5 rounded-button border border-border-strong px-1 py-1.5 active:opacity-70"
                    key={mode}
                    onPress={() => navigation.navigate("ComposeMail", { mode, sourceId: mail.id })}
                    role="button"
                >
                    <Icon name={ICONS[mode]} size={18} tone="primary" />
                    <Text className="text-center font-semibold" tone="primary" variant="metadata">
                        {t(`respond.${mode}`)}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}
