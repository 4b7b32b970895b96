import type { MailMessage } from "@kontor/client/api";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useMailMessage } from "@kontor/client/mail";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import {
    Banner,
    BarHeader,
    OfflineBanner,
    QueryFallback,
    Screen,
    Text,
    useToast,
} from "../../../components";
import { MailActionButtons } from "../MailActionButtons";
import { useMailTexts } from "../use-mail-texts";
import { AttachmentList } from "./AttachmentList";
import { DeliveryFailureCard } from "./DeliveryFailureCard";
import { InvitationCard } from "./InvitationCard";
import { MailBody } from "./MailBody";
import { ResponseBar } from "./ResponseBar";
import { SenderDetails } from "./SenderDetails";

export function MailMessageScreen({ route }: StaticScreenProps<{ mailId: string }>): ReactNode {
    const query = useMailMessage(route.params.mailId);
    if (!query.data) {
        return (
            <Screen>
                <BarHeader />
                <QueryFallback query={query} skeleton="details" />
            </Screen>
        );
    }
    return <MessageView key={query.data.id} mail={query.data} />;
}

function MessageView({ mail }: { mail: MailMessage }): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    const { getSubject } = useMailTexts();
    const { updateMail } = useSession().services.mail;
    const { showError } = useToast();

    // A cached copy can say "read" although another device has marked the message unread since.
    const markRead = useEffectEvent(() => {
        updateMail(mail, { read: true }).catch(showError);
    });
    useEffect(() => markRead(), []);

    return (
        <Screen>
            <BarHeader
                actions={<MailActionButtons mails={[mail]} onDone={() => navigation.goBack()} />}
            />
            <OfflineBanner />
            {mail.origin === "forged" && (
                <Banner
                    icon="warning-outline"
                    message={t("forged.message")}
                    title={t("forged.title")}
                    tone="accent"
                />
            )}
            <ScrollView contentContainerClassName="gap-3 p-4">
                <Text role="heading" selectable variant="heading">
                    {getSubject(mail)}
                </Text>
                <SenderDetails mail={mail} />
                {mail.invitations.map((invitation) => (
                    <InvitationCard invitation={invitation} key={invitation.eventId} />
                ))}
                <MessageContent mail={mail} />
            </ScrollView>
            {!mail.deliveryFailure && <ResponseBar mail={mail} />}
        </Screen>
    );
}

function MessageContent({ mail }: { mail: MailMessage }): ReactNode {
    const { t } = useTranslation("mail");
    const attachmentList = <AttachmentList files={mail.attachments} />;
    if (!mail.deliveryFailure && !mail.isReduced) {
        return <MailBody footer={attachmentList} mail={mail} />;
    }
    return (
        <>
            {mail.deliveryFailure ? (
                <DeliveryFailureCard failure={mail.deliveryFailure} />
            ) : (
                <Banner
                    className="rounded-input border border-border px-3"
                    icon="document-attach-outline"
                    message={t("reduced")}
                    tone="muted"
                />
            )}
            {attachmentList}
        </>
    );
}
