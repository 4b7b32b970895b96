import type { EventFormValues } from "@kontor/client/calendar";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components";
import { RecipientField } from "../../people";

export function GuestsRow({ control }: { control: Control<EventFormValues> }): ReactNode {
    const { t } = useTranslation("calendar");
    const {
        field: { onChange, value },
        fieldState,
    } = useController({ control, name: "guests" });
    return (
        <Card className="py-1">
            <RecipientField
                error={fieldState.error && t("guests.invalid")}
                icon="mail-outline"
                label={t("guests.title")}
                onChange={onChange}
                placeholder={t("guests.placeholder")}
                suggestsMembers={false}
                value={value}
            />
        </Card>
    );
}
