import type { ClientErrorCode } from "@kontor/client/api";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { useNavigation } from "@react-navigation/native";

import { useDiscardGuard, useFormSubmit, useToast } from "../../components";

interface SettingsSubmitOptions<Input extends FieldValues, Output> {
    fieldByCode: Partial<Record<ClientErrorCode, FieldPath<Input>>>;
    saveValues: (values: Output) => Promise<unknown>;
    successMessage: string;
}

/** Guards the typed values until they are saved, then closes the screen. */
export function useSettingsSubmit<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
    { fieldByCode, saveValues, successMessage }: SettingsSubmitOptions<Input, Output>,
): ReturnType<typeof useFormSubmit> {
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    return useFormSubmit(
        form,
        async (values) => {
            await saveValues(values);
            showToast(successMessage);
            disableGuard();
            navigation.goBack();
        },
        fieldByCode,
    );
}
