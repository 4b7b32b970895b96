import type { MailDraft, OpenedDraft, RecipientInput } from "@kontor/client/mail";

import { exceedsAttachmentLimit, isValidRecipient, listRecipients } from "@kontor/client/mail";
import { sendMailBodyToMax } from "@kontor/client/schemas";
import { useIsOnline, useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { UNDO_DURATION_MS, useConfirm, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { useAutosave } from "./use-autosave";

export type RecipientFieldName = "bcc" | "cc" | "to";
type DraftValues = Omit<MailDraft, RecipientFieldName> & Record<RecipientFieldName, RecipientInput>;
type DraftErrors = Partial<Record<"attachments" | RecipientFieldName, string>>;

export interface DraftEditorState {
    values: DraftValues;
    /** Empty until the first attempt to send. */
    errors: DraftErrors;
    /** A function receives the current values, as a change that follows a file picker needs. */
    changeValues: (
        change: ((current: DraftValues) => Partial<DraftValues>) | Partial<DraftValues>,
    ) => void;
    discardDraft: () => Promise<void>;
    sendDraft: () => Promise<void>;
}

export function useDraftEditor({ draft: initialDraft, id }: OpenedDraft): DraftEditorState {
    const { t } = useTranslation(["mail", "common"]);
    const navigation = useNavigation();
    const { mail } = useSession().services;
    const { haptics } = usePlatform();
    const { showToast } = useToast();
    const confirm = useConfirm();
    const isOnline = useIsOnline();
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [values, setValues] = useState<DraftValues>({
        ...initialDraft,
        bcc: { addresses: initialDraft.bcc, text: "" },
        cc: { addresses: initialDraft.cc, text: "" },
        to: { addresses: initialDraft.to, text: "" },
    });
    const draft = useMemo(
        () => ({
            ...values,
            bcc: listRecipients(values.bcc),
            cc: listRecipients(values.cc),
            to: listRecipients(values.to),
        }),
        [values],
    );
    const errors = useDraftErrors(draft);
    const finishDraft = useAutosave(id, draft);

    async function undoSend(): Promise<void> {
        const reopenedDraft = await mail.openDraft(id);
        navigation.navigate("MailDraft", { mailId: reopenedDraft.id });
    }

    return {
        values,
        errors: isSubmitted ? errors : {},
        changeValues: (change) =>
            setValues((current) => ({
                ...current,
                ...(typeof change === "function" ? change(current) : change),
            })),
        async discardDraft() {
            const question = {
                confirmLabel: t("common:discard"),
                message: t("deletion.message"),
                title: t("compose.discardTitle"),
            };
            if (await confirm(question)) {
                await finishDraft(() => mail.deleteMail(id));
                navigation.goBack();
            }
        },
        async sendDraft() {
            setIsSubmitted(true);
            if (Object.values(errors).some(Boolean)) {
                haptics.play("error");
                return;
            }
            const question = {
                confirmLabel: t("compose.send"),
                message: t("compose.noSubjectMessage"),
                title: t("compose.noSubjectTitle"),
            };
            if (draft.subject.trim() === "" && !(await confirm(question))) return;

            await finishDraft(() => mail.sendMail(id, draft, UNDO_DURATION_MS));
            haptics.play("success");
            navigation.goBack();
            showToast(t(isOnline ? "sending" : "compose.queued"), {
                label: t("common:undo"),
                onPress: undoSend,
            });
        },
    };
}

function useDraftErrors(draft: MailDraft): DraftErrors {
    const { t } = useTranslation(["mail", "errors"]);

    function getRecipientError(field: RecipientFieldName): string | undefined {
        const invalidAddress = draft[field].find((address) => !isValidRecipient(address));
        if (invalidAddress) return t("compose.invalidAddress", { address: invalidAddress.email });
        return draft[field].length > sendMailBodyToMax
            ? t("errors:too_many_recipients")
            : undefined;
    }

    const hasRecipients = draft.to.length + draft.cc.length + draft.bcc.length > 0;
    return {
        attachments: exceedsAttachmentLimit(draft) ? t("errors:mail_too_large") : undefined,
        bcc: getRecipientError("bcc"),
        cc: getRecipientError("cc"),
        to: hasRecipients ? getRecipientError("to") : t("compose.missingRecipient"),
    };
}
