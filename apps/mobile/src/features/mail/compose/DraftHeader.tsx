import type { FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import type { DraftEditorState } from "./use-draft-editor";

import { useTranslation } from "react-i18next";

import { BarHeader, IconButton } from "../../../components";
import { AttachButton } from "../../drive";

interface DraftHeaderProps {
    editor: DraftEditorState;
    title: string;
}

export function DraftHeader({ editor, title }: DraftHeaderProps): ReactNode {
    const { t } = useTranslation("mail");

    function addAttachments(files: FileInfo[]): void {
        editor.changeValues(({ attachments }) => ({
            attachments: [
                ...new Map([...attachments, ...files].map((file) => [file.id, file])).values(),
            ],
        }));
    }

    return (
        <BarHeader
            actions={
                <>
                    <IconButton
                        icon="trash-outline"
                        label={t("compose.discard")}
                        onPress={editor.discardDraft}
                    />
                    <AttachButton icon="attach" onPick={addAttachments} variant="plain" />
                    <IconButton
                        icon="arrow-up"
                        iconSize={20}
                        label={t("compose.send")}
                        onPress={editor.sendDraft}
                        variant="accent"
                    />
                </>
            }
            backKind="close"
            title={title}
        />
    );
}
