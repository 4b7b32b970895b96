import type { DriveItem } from "@kontor/client/api";
import type { ComponentProps, ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Icon, IconBadge, ListRow } from "../../../components";
import { useFormats } from "../../../i18n";
import { FileIcon } from "../../files";

/** The server stops counting a folder's items above this. */
const MAX_EXACT_ITEM_COUNT = 999;

interface ItemRowProps extends Partial<ComponentProps<typeof ListRow>> {
    item: DriveItem;
}

export function ItemRow({ item, ...props }: ItemRowProps): ReactNode {
    const { t } = useTranslation("drive");
    const { formatFileSize, formatTimestamp } = useFormats();
    const { userId } = useSession();
    const owner = useMember(item.ownerId);
    const itemCountText =
        item.itemCount > MAX_EXACT_ITEM_COUNT
            ? t("manyItems", { limit: MAX_EXACT_ITEM_COUNT })
            : t("itemCount", { count: item.itemCount });
    const details = [
        item.file ? formatFileSize(item.file.sizeBytes) : itemCountText,
        item.ownerId === userId ? t("you") : owner?.displayName,
        formatTimestamp(item.trashedAt ?? item.modifiedAt),
    ];
    return (
        <ListRow
            leading={
                item.file ? (
                    <FileIcon file={item.file} />
                ) : (
                    <IconBadge name="folder" size={40} tone="muted" />
                )
            }
            numberOfLines={2}
            subtitle={details.filter(Boolean).join(" · ")}
            title={item.name}
            titleAccessory={
                item.isShared && (
                    <Icon label={t("view.shared")} name="people-outline" size={16} tone="muted" />
                )
            }
            {...props}
        />
    );
}
