import type { EventFormValues, EventKey } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { eventFormSchema, useDeviceSync } from "@kontor/client/calendar";
import { StackActions, useNavigation } from "@react-navigation/native";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
    FormScreen,
    FormTextField,
    Section,
    SwitchRow,
    useDiscardGuard,
    useFormSubmit,
    useZodForm,
} from "../../../components";
import { usePlatform } from "../../../platform";
import { DeviceSyncSwitch } from "../DeviceSyncSwitch";
import { AttendeesRow } from "./AttendeesRow";
import { GuestsRow } from "./GuestsRow";
import { SeriesRows } from "./SeriesRows";
import { TimeRows } from "./TimeRows";

interface EventFormProps {
    /** Resolves false to stay in the form without saving. */
    confirmSave?: (values: EventFormValues) => Promise<boolean>;
    /** The details to return to. Moving a series changes the ids of its occurrences. */
    detailsKey?: EventKey;
    eventId: string;
    initialValues: EventFormValues;
    /** Hides the fields that apply only to a whole event. */
    isOccurrence?: boolean;
    onSave: (values: EventFormValues) => Promise<void>;
    subtitle?: string;
    title: string;
}

export function EventForm({
    confirmSave,
    detailsKey,
    eventId,
    initialValues,
    isOccurrence = false,
    onSave,
    ...headerProps
}: EventFormProps): ReactNode {
    const { t } = useTranslation(["calendar", "common"]);
    const navigation = useNavigation();
    const { haptics } = usePlatform();
    const deviceSync = useDeviceSync(eventId);
    const form = useZodForm(eventFormSchema, initialValues);
    const { control } = form;
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    const submit = useFormSubmit(form, async (values) => {
        if (confirmSave && !(await confirmSave(values))) return;
        await onSave(values);
        haptics.play("success");
        disableGuard();
        navigation.dispatch(
            detailsKey ? StackActions.popTo("EventDetails", detailsKey) : StackActions.pop(),
        );
    });

    return (
        <FormScreen submit={{ label: t("common:save"), ...submit }} {...headerProps}>
            <FormTextField
                autoFocus={initialValues.title === ""}
                control={control}
                label={t("form.title")}
                name="title"
                returnKeyType="done"
            />
            <Section label={t("form.when")}>
                <TimeRows control={control} />
                {!isOccurrence && <SeriesRows control={control} />}
            </Section>
            <Section label={t("form.who")}>
                <AttendeesRow control={control} eventId={eventId} isReadOnly={isOccurrence} />
                {!isOccurrence && (
                    <>
                        <GuestsRow control={control} />
                        <Controller
                            control={control}
                            name="hasCall"
                            render={({ field: { onChange, value } }) => (
                                <SwitchRow
                                    icon="videocam-outline"
                                    onChange={onChange}
                                    title={t("form.addCall")}
                                    value={value}
                                />
                            )}
                        />
                        <Controller
                            control={control}
                            name="syncToDevice"
                            render={({ field: { onChange, value } }) => (
                                <DeviceSyncSwitch
                                    onChange={onChange}
                                    value={value ?? deviceSync.isEnabled}
                                />
                            )}
                        />
                    </>
                )}
            </Section>
            <FormTextField
                control={control}
                label={t("form.location")}
                name="location"
                onSubmitEditing={() => form.setFocus("notes")}
                returnKeyType="next"
            />
            <FormTextField control={control} label={t("notes")} multiline name="notes" />
        </FormScreen>
    );
}
