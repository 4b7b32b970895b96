import type { DriveSort } from "@kontor/client/drive";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, OptionSheet } from "../../../components";
import { usePreferences } from "../../../preferences";

const SORTS: DriveSort[] = [
    "nameAscending",
    "nameDescending",
    "newest",
    "oldest",
    "largest",
    "smallest",
];

export function SortButton(): ReactNode {
    const { t } = useTranslation("drive");
    const { driveSort, setPreferences } = usePreferences();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon="swap-vertical-outline"
                label={t("sort.title")}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onChange={(value) => setPreferences({ driveSort: value })}
                onClose={() => setIsOpen(false)}
                options={SORTS.map((value) => ({ label: t(`sort.${value}`), value }))}
                title={t("sort.title")}
                value={driveSort}
            />
        </>
    );
}
