import type { MailDraft } from "@kontor/client/mail";

import { useSession } from "@kontor/client/session";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../../components";

const AUTOSAVE_DELAY_MS = 700;

/**
 * Saves a changed draft after a pause, in the background and on unmount. Returns a function that
 * runs a send or a deletion, after which nothing is saved.
 */
export function useAutosave(
    mailId: string,
    draft: MailDraft,
): (finalAction: () => Promise<void>) => Promise<void> {
    const { t } = useTranslation("mail");
    const { platform, services } = useSession();
    const { showError, showToast } = useToast();
    const [initialDraft] = useState(draft);
    const savedDraftRef = useRef(draft);
    const isFinishedRef = useRef(false);

    const saveChanges = useEffectEvent(() => {
        if (draft !== savedDraftRef.current && !isFinishedRef.current) {
            savedDraftRef.current = draft;
            services.mail.saveDraft(mailId, draft).catch(showError);
        }
    });
    const handleUnmount = useEffectEvent(() => {
        saveChanges();
        if (draft !== initialDraft && !isFinishedRef.current) showToast(t("compose.saved"));
    });

    useEffect(() => {
        const timer = setTimeout(() => saveChanges(), AUTOSAVE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [draft]);
    useEffect(() => platform.lifecycle.subscribe(() => saveChanges()), [platform]);
    useEffect(() => () => handleUnmount(), []);

    return async (finalAction) => {
        isFinishedRef.current = true;
        try {
            await finalAction();
        } catch (error) {
            isFinishedRef.current = false;
            throw error;
        }
    };
}
