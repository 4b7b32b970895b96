import type { FileInfo, MessageAttachment } from "@kontor/client/api";

import { MAX_ATTACHMENTS_PER_MESSAGE, useMessageActions } from "@kontor/client/chat";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardGuard, useToast } from "../../../components";
import { useProcessFiles } from "../../files";

interface DraftAttachmentState {
    addFiles: (files: FileInfo[]) => Promise<void>;
    attachments: MessageAttachment[];
    isPreparing: boolean;
    setAttachments: (attachments: MessageAttachment[]) => void;
}

/** Attachments are not part of the saved draft, so leaving the screen asks first. */
export function useDraftAttachments(): DraftAttachmentState {
    const { t } = useTranslation("files");
    const { showToast } = useToast();
    const { createAttachment } = useMessageActions();
    const processFiles = useProcessFiles();
    const [attachments, setAttachments] = useState<MessageAttachment[]>([]);
    const [isPreparing, setIsPreparing] = useState(false);
    useDiscardGuard(attachments.length > 0);

    async function addFiles(files: FileInfo[]): Promise<void> {
        const newFiles = files.filter((file) => attachments.every(({ id }) => id !== file.id));
        const freeCount = MAX_ATTACHMENTS_PER_MESSAGE - attachments.length;
        if (newFiles.length > freeCount)
            showToast(t("tooManyAttachments", { limit: MAX_ATTACHMENTS_PER_MESSAGE }));
        setIsPreparing(true);
        await processFiles(newFiles.slice(0, freeCount), async (file) => {
            const attachment = await createAttachment(file);
            setAttachments((current) => [...current, attachment]);
        });
        setIsPreparing(false);
    }

    return { addFiles, attachments, isPreparing, setAttachments };
}
