import type { DriveLocation } from "@kontor/client/drive";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components";

const ICONS_BY_VIEW = {
    recent: "time-outline",
    shared: "people-outline",
    trash: "trash-outline",
} as const;

export function EmptyLocation({
    location: { folderId, view },
    onAdd,
}: {
    location: DriveLocation;
    onAdd?: () => void;
}): ReactNode {
    const { t } = useTranslation("drive");
    if (folderId === null && view !== "mine") {
        return (
            <EmptyState
                icon={ICONS_BY_VIEW[view]}
                message={t(`empty.${view}`)}
                title={t("empty.title")}
            />
        );
    }
    return (
        <EmptyState
            action={onAdd && { label: t("empty.action"), onPress: onAdd }}
            icon="folder-outline"
            message={t(onAdd ? "empty.editable" : "empty.folder")}
            title={t("empty.title")}
        />
    );
}
