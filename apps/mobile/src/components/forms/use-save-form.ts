import type { ClientErrorCode } from "@kontor/client/api";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { useNavigation } from "@react-navigation/native";

import { usePlatform } from "../../platform";
import { useToast } from "../overlays/ToastProvider";
import { useDiscardGuard } from "./use-discard-guard";
import { useFormSubmit } from "./use-form-submit";

interface SaveFormOptions<Input extends FieldValues, Output> {
    fieldByCode?: Partial<Record<ClientErrorCode, FieldPath<Input>>>;
    saveValues: (values: Output) => Promise<unknown>;
    successMessage?: string;
}

/** Guards the typed values until they are saved, then closes the screen. */
export function useSaveForm<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
    { fieldByCode, saveValues, successMessage }: SaveFormOptions<Input, Output>,
): ReturnType<typeof useFormSubmit> {
    const navigation = useNavigation();
    const { haptics } = usePlatform();
    const { showToast } = useToast();
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    return useFormSubmit(
        form,
        async (values) => {
            await saveValues(values);
            haptics.play("success");
            if (successMessage !== undefined) showToast(successMessage);
            disableGuard();
            navigation.goBack();
        },
        fieldByCode,
    );
}
