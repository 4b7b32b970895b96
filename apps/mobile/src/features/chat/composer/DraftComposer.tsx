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
        haptics.play("tap");
        sendMessage({ ...timeline, body }).then(onSend, (error: unknown) => {
            setText(text);
            showError(error);
        });
    }

    return (
        <ComposerInput
            channelId={timeline.channelId}
            composerText={composerText}
            label={label}
            submit={{ icon: "arrow-up", label: t("composer.send"), onPress: sendDraft }}
        />
    );
}
