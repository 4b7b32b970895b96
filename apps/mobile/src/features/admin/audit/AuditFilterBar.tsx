import type { AuditFilter } from "@kontor/client/admin";
import type { ReactNode } from "react";

import { AuditAction } from "@kontor/client/api";
import { useMember } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, OptionChip } from "../../../components";
import { PersonSheet } from "../../people";
import { DateFilter } from "./DateFilter";
import { DayRangeFields } from "./DayRangeFields";

interface FilterProps<Value> {
    onChange: (value: Value) => void;
    value: Value;
}

export function AuditFilterBar({ onChange, value }: FilterProps<AuditFilter>): ReactNode {
    return (
        <>
            <ChipRow>
                <UserFilter
                    onChange={(userId) => onChange({ ...value, userId })}
                    value={value.userId}
                />
                <ActionFilter
                    onChange={(action) => onChange({ ...value, action })}
                    value={value.action}
                />
                <DateFilter onChange={(days) => onChange({ ...value, days })} value={value.days} />
            </ChipRow>
            {value.days && (
                <DayRangeFields
                    onChange={(days) => onChange({ ...value, days })}
                    value={value.days}
                />
            )}
        </>
    );
}

function UserFilter({ onChange, value }: FilterProps<string | undefined>): ReactNode {
    const { t } = useTranslation("audit");
    const [isOpen, setIsOpen] = useState(false);
    const member = useMember(value);

    return (
        <>
            <Chip
                isSelected={value !== undefined}
                label={member?.displayName ?? t("filter.anyUser")}
                onPress={() => setIsOpen(true)}
                trailingIcon="chevron-down"
            />
            <PersonSheet
                emptyOption={{ icon: "people-outline", title: t("filter.anyUser") }}
                includesInactive
                isOpen={isOpen}
                onChange={(userId) => onChange(userId ?? undefined)}
                onClose={() => setIsOpen(false)}
                title={t("filter.user")}
                value={value ?? null}
            />
        </>
    );
}

function ActionFilter(props: FilterProps<AuditAction | undefined>): ReactNode {
    const { t } = useTranslation("audit");
    const options = Object.values(AuditAction).map((action) => ({
        label: t(`actions.${action}.name`),
        value: action,
    }));
    return (
        <OptionChip
            options={[{ label: t("filter.anyAction"), value: undefined }, ...options]}
            title={t("filter.action")}
            {...props}
        />
    );
}
