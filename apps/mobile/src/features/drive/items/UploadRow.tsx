import type { DriveUpload } from "@kontor/client/drive";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { FieldError, IconBadge, IconButton, ListRow } from "../../../components";
import { UploadProgress } from "../../files";

export function UploadRow({
    upload: { errorCode, id, payload },
}: {
    upload: DriveUpload;
}): ReactNode {
    const { t } = useTranslation(["drive", "errors"]);
    const { outbox } = useSession();
    const { name } = payload.file;
    return (
        <ListRow
            action={
                <>
                    {errorCode && (
                        <IconButton
                            icon="refresh"
                            iconSize={20}
                            label={t("upload.retry", { name })}
                            onPress={() => outbox.retry(id)}
                        />
                    )}
                    <IconButton
                        icon="close"
                        iconSize={20}
                        label={t("upload.cancel", { name })}
                        onPress={() => outbox.discard(id)}
                        tone="muted"
                    />
                </>
            }
            leading={<IconBadge name="cloud-upload-outline" size={40} />}
            title={name}
        >
            {errorCode ? (
                <FieldError message={t(`errors:${errorCode}`)} />
            ) : (
                <UploadProgress file={payload.file} />
            )}
        </ListRow>
    );
}
