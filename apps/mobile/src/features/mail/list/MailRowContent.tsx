import type { MailItem } from "@kontor/client/mail";
import type { ComponentProps, ReactNode } from "react";

import { getDisplayName } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError, Icon, ListRow, StatusBadge, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { CorrespondentAvatar, RecipientAvatar } from "../CorrespondentAvatar";
import { useMailTexts } from "../use-mail-texts";

interface MailRowContentProps extends Partial<ComponentProps<typeof ListRow>> {
    mail: MailItem;
    showsFolder?: boolean;
}

export function MailRowContent({ mail, showsFolder, ...props }: MailRowContentProps): ReactNode {
    const { t } = useTranslation("mail");
    const subject = useMailTexts().getSubject(mail);
    const isOwn = mail.origin === "own";
    const correspondents = isOwn ? [...mail.to, ...mail.cc, ...mail.bcc] : [mail.from];
    const names = correspondents.map(getDisplayName).join(", ");
    const ownTitle = names ? t("toNames", { names }) : t("noRecipients");
    return (
        <ListRow
            isHighlighted={!mail.read}
            leading={
                <View className="self-start">
                    {isOwn ? (
                        <RecipientAvatar address={correspondents[0] ?? mail.from} />
                    ) : (
                        <CorrespondentAvatar address={mail.from} memberId={mail.senderId} />
                    )}
                </View>
            }

            title={isOwn ? ownTitle : names || t("unknownSender")}
            titleAccessory={<RowStatus mail={mail} />}
            {...props}
        >
            <Text
                className={mail.read ? "text-[14px]" : "text-[14px] font-semibold"}
                numberOfLines={1}
            >
                {subject}
            </Text>
            <View className="flex-row items-center gap-1.5">
                {showsFolder && <StatusBadge label={t(`folder.${mail.folder}`)} />}
                <View className="flex-1">
                    <RowPreview mail={mail} />
                </View>
            </View>
        </ListRow>
    );
}

function RowStatus({ mail }: MailRowContentProps): ReactNode {
    const { t } = useTranslation("mail");
    const { formatTimestamp } = useFormats();
    const count = mail.attachments.length;
    return (
        <View className="ml-auto flex-row items-center gap-1.5">
            {mail.eventTime ? (
                <Icon
                    label={t("invitation.label")}
                    name="calendar-outline"
                    size={13}
                    tone="muted"
                />
            ) : (
                count > 0 && (
                    <Icon
                        label={t("attachments", { count })}
                        name="attach"
                        size={15}
                        tone="muted"
                    />
                )
            )}
            <Text tone={mail.read ? "muted" : "accent"} variant="metadata">
                {formatTimestamp(mail.receivedAt)}
            </Text>
            {!mail.read && <Icon label={t("unread")} name="ellipse" size={8} tone="accent" />}
        </View>
    );
}

function RowPreview({ mail }: MailRowContentProps): ReactNode {
    const { t } = useTranslation(["mail", "errors"]);
    const { formatEventTime } = useMailTexts();
    if (mail.errorCode) {
        return <FieldError message={t(`errors:${mail.errorCode}`)} />;
    }
    const preview = mail.eventTime ? formatEventTime(mail.eventTime) : mail.snippet;
    const failedEmails = mail.deliveryFailure?.recipients.map(({ email }) => email).join(", ");
    return (
        <Text numberOfLines={1} tone={mail.isQueued ? "warning" : "muted"} variant="caption">
            {mail.isQueued ? t("sending") : (failedEmails ?? preview)}
        </Text>
    );
}
