import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "./Skeleton";

/** A heading and a paragraph, for a screen that shows one record. */
export function DetailsSkeleton(): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible aria-label={t("loading")} className="gap-3 p-4" role="progressbar">
            <Skeleton className="h-6 w-3/4" />
            <Skeleton className="mb-4 h-3 w-2/5" />
            <Skeleton className="h-3 w-full" />
            <Skeleton className="h-3 w-11/12" />
            <Skeleton className="h-3 w-full" />
            <Skeleton className="h-3 w-3/5" />
        </View>
    );
}
