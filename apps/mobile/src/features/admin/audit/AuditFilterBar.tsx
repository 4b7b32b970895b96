import type { AuditFilter } from "@kontor/client/admin";
import type { ReactNode } from "react";

import { AuditAction } from "@kontor/client/api";
import { useMember } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, ChipRow, OptionSheet, Sheet } from "../../../components";
import { PersonPicker } from "../../people";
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

    function selectUser(userId: string | undefined): void {
        setIsOpen(false);
        onChange(userId);
    }

    return (
        <>
            <Chip
                isSelected={value !== undefined}
                label={member?.displayName ?? t("filter.anyUser")}
                onPress={() => setIsOpen(true)}
                trailingIcon="chevron-down"
            />
            <Sheet
                isFullHeight
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t("filter.user")}
            >
                <PersonPicker
                    header={
                        member && (
                            <Button
                                className="mx-4"
                                label={t("filter.anyUser")}
                                onPress={() => selectUser(undefined)}
                                variant="secondary"
                            />
                        )
                    }
                    includesInactive
                    onSelect={({ id }) => selectUser(id)}
                    selectedId={value}
                />
            </Sheet>
        </>
    );
}

function ActionFilter({ onChange, value }: FilterProps<AuditAction | undefined>): ReactNode {
    const { t } = useTranslation("audit");
    const [isOpen, setIsOpen] = useState(false);

    function getLabel(action: AuditAction | undefined): string {
        return action === undefined ? t("filter.anyAction") : t(`actions.${action}.name`);
    }

    return (
        <>
            <Chip
                isSelected={value !== undefined}
                label={getLabel(value)}
                onPress={() => setIsOpen(true)}
                trailingIcon="chevron-down"
            />
            <OptionSheet
                isOpen={isOpen}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
                options={[undefined, ...Object.values(AuditAction)].map((action) => ({
                    label: getLabel(action),
                    value: action,
                }))}
                title={t("filter.action")}
                value={value}
            />
        </>
    );
}
