import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "./Skeleton";

const LABEL_WIDTH_CLASS_NAMES = ["w-20", "w-28", "w-16"];

/** Labelled fields, at the positions that `FormScreen` gives them. */
export function FormSkeleton(): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible aria-label={t("loading")} className="gap-5 p-4" role="progressbar">
            {LABEL_WIDTH_CLASS_NAMES.map((widthClassName) => (
                <View className="gap-2" key={widthClassName}>
                    <Skeleton className={`my-0.5 h-3 ${widthClassName}`} />
                    <Skeleton className="h-12 rounded-input" />
                </View>
            ))}
        </View>
    );
}
