import type { FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { IconButton, Section } from "../../../components";
import { useSaveToDrive } from "../../drive";
import { AttachmentCard } from "../../files";
import { useOpenFile } from "../../viewer";

export function AttachmentList({ files }: { files: FileInfo[] }): ReactNode {
    const { t } = useTranslation("mail");
    const openFile = useOpenFile();
    const saveToDrive = useSaveToDrive();
    if (files.length === 0) return null;
    return (
        <Section label={t("attachments", { count: files.length })}>
            {files.map((file) => (
                <AttachmentCard
                    action={
                        <IconButton
                            icon="cloud-upload-outline"
                            iconSize={20}
                            label={t("saveToDrive", { name: file.name })}
                            onPress={() => saveToDrive(file)}
                            tone="muted"
                        />
                    }
                    file={file}
                    key={file.id}
                    onPress={() => openFile({ file })}
                />
            ))}
        </Section>
    );
}
