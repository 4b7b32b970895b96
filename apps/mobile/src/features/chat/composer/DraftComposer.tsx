import type { ReactNode } from "react";

import {
    type Timeline,
    useDraft,
    useMessageActions,
    useReportTyping,
    useSaveDraft,
} from "@kontor/client/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { AttachButton } from "../../drive";
import { DraftAttachments } from "../attachments/DraftAttachments";
import { useDraftAttachments } from "../attachments/use-draft-attachments";
import { ComposerInput } from "./ComposerInput";
import { useComposerText } from "./use-composer-text";

interface DraftComposerProps {
    onSend: () => void;
    label: string;
    timeline: Timeline;
}

/** Composes a new message, starting from the saved draft. */
export function DraftComposer(props: DraftComposerProps): ReactNode {
    const draft = useDraft(props.timeline);
    if (draft.isPending) return <View className="h-[60px]" />;
    return <LoadedDraftComposer initialBody={draft.data ?? ""} {...props} />;
}

function LoadedDraftComposer({
    initialBody,
    onSend,
    label,
    timeline,
}: DraftComposerProps & { initialBody: string }): ReactNode {
    const { t } = useTranslation("chat");
    const { haptics } = usePlatform();
    const { showError } = useToast();
    const { sendMessage } = useMessageActions();
    const saveDraft = useSaveDraft(timeline);
    const reportTyping = useReportTyping(timeline);
    const { addFiles, attachments, isPreparing, setAttachments } = useDraftAttachments();
    const composerText = useComposerText({
        channelId: timeline.channelId,
        initialBody,
        onBodyChange(body) {
            saveDraft(body);
            if (body !== "") reportTyping();
        },
    });

    function sendDraft(): void {
        const { body, setText, text } = composerText;
        // Clearing after the write would erase the characters typed during it.
        setText("");
        setAttachments([]);
        haptics.play("tap");
        sendMessage({ ...timeline, attachments, body }).then(onSend, (error: unknown) => {
            setText(text);
            setAttachments(attachments);
            showError(error);
        });
    }

    return (
        <>
            <DraftAttachments attachments={attachments} onChange={setAttachments} />
            <ComposerInput
                attachButton={<AttachButton isLoading={isPreparing} onPick={addFiles} />}
                channelId={timeline.channelId}
                composerText={composerText}
                hasAttachments={attachments.length > 0}
                label={label}
                submit={{
                    icon: "arrow-up",
                    isLoading: isPreparing,
                    label: t("composer.send"),
                    onPress: sendDraft,
                }}
            />
        </>
    );
}
