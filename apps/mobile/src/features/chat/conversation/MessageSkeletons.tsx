import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "../../../components";

const LINE_CLASS_NAMES = ["h-3 w-4/5", "h-3 w-1/2", "h-3 w-11/12"];

export function MessageSkeletons(): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible aria-label={t("loading")} className="gap-5 p-4" role="progressbar">
            {LINE_CLASS_NAMES.map((className) => (
                <View className="flex-row items-center gap-2.5" key={className}>
                    <Skeleton className="h-[34px] w-[34px] rounded-full" />
                    <View className="flex-1 gap-2">
                        <Skeleton className="h-3 w-1/3" />
                        <Skeleton className={className} />
                    </View>
                </View>
            ))}
        </View>
    );
}
