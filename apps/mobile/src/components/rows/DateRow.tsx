import type { ReactNode } from "react";

import type { IconName } from "../Icon";

import { toDay } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "../forms/DateTimeField";
import { IconButton } from "../IconButton";
import { MenuRow } from "./MenuRow";

interface DateRowProps {
    icon: IconName;
    onChange: (value: string | null) => void;
    placeholder: string;
    title: string;
    /** YYYY-MM-DD */
    value: string | null;
}

/** A row for an optional date. */
export function DateRow({ icon, onChange, placeholder, title, value }: DateRowProps): ReactNode {
    const { t } = useTranslation();
    return (
        <MenuRow
            action={
                <View className="flex-row">
                    <DateTimeField
                        label={title}
                        mode="date"
                        onChange={(date) => onChange(toDay(date))}
                        placeholder={placeholder}
                        value={value === null ? null : dayjs(value).toDate()}
                    />
                    {value === null ? (
                        <View className="w-3" />
                    ) : (
                        <IconButton
                            icon="close-circle"
                            iconSize={18}
                            label={t("clear")}
                            onPress={() => onChange(null)}
                            tone="muted"
                        />
                    )}
                </View>
            }
            icon={icon}
            title={title}
        />
    );
}
