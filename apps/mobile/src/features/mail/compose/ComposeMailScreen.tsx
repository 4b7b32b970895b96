import type { MailMessage } from "@kontor/client/api";
import type { ResponseMode } from "@kontor/client/mail";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import {
    createDraft,
    formatAddress,
    getResponseFields,
    parseRecipients,
    useMailbox,
    useMailMessage,
    useNewMailId,
} from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

import { PendingForm } from "../../../components";
import { useFormats } from "../../../i18n";
import { FULL_DATE_FIELDS, useHeaderFields } from "../use-header-fields";
import { useOwnEmail } from "../use-own-email";
import { DraftEditor } from "./DraftEditor";

type ComposeParams =
    { mode?: ResponseMode; sourceId?: string; subject?: string; to?: string } | undefined;

export function ComposeMailScreen({ route }: StaticScreenProps<ComposeParams>): ReactNode {
    const { mode = "reply", sourceId, subject = "", to = "" } = route.params ?? {};
    const { t } = useTranslation("mail");
    const id = useNewMailId();
    const ownEmail = useOwnEmail();
    const mailboxQuery = useMailbox();
    const sourceQuery = useMailMessage(sourceId);
    const getAttribution = useAttribution();
    const source = sourceQuery.data;
    const title = t(sourceId ? `respond.${mode}` : "compose.title");

    if (sourceId && !source) return <PendingForm query={sourceQuery} title={title} />;
    // A signature that cannot be loaded does not keep the member from writing.
    if (!mailboxQuery.isFetched) return <PendingForm title={title} />;

    const draft = {
        ...createDraft(mailboxQuery.data?.signature ?? ""),
        to: parseRecipients(to),
        subject,
        ...(source &&
            getResponseFields(source, mode, {
                attribution: getAttribution(source, mode),
                ownEmail,
            })),
    };
    return <DraftEditor openedDraft={{ draft, errorCode: null, id }} title={title} />;
}

function useAttribution(): (mail: MailMessage, mode: ResponseMode) => string {
    const { t } = useTranslation("mail");
    const { formatDateFields } = useFormats();
    const listHeaderFields = useHeaderFields();
    return (mail, mode) => {
        if (mode !== "forward") {
            const date = formatDateFields(mail.receivedAt, FULL_DATE_FIELDS);
            return t("compose.replyAttribution", { date, sender: formatAddress(mail.from) });
        }
        // Forwarding a sent message must not reveal its Bcc recipients.
        const fields = listHeaderFields({ ...mail, bcc: [] });
        return [
            `--- ${t("compose.forwardedMessage")} ---`,
            ...fields.map(({ label, values }) => `${label}: ${values.join(", ")}`),
            `${t("field.subject")}: ${mail.subject}`,
        ].join("\n");
    };
}
