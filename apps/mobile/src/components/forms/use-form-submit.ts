import type { ClientErrorCode } from "@kontor/client/api";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorCode } from "@kontor/client/api";

import { useErrorText } from "../../i18n";
import { usePlatform } from "../../platform";
import { useAsyncAction } from "../use-async-action";

interface FormSubmit {
    isLoading: boolean;
    onPress: () => void;
}

/**
 * One submission for both the button and the return key. An error whose code is in `fieldByCode`
 * appears beside that field, and any other as a toast.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
    submitValues: (values: Output) => unknown,
    fieldByCode: Partial<Record<ClientErrorCode, FieldPath<Input>>> = {},
): FormSubmit {
    const getErrorText = useErrorText();
    const { haptics } = usePlatform();
    const { isPending, runAction } = useAsyncAction(
        form.handleSubmit(async (values) => {
            try {
                await submitValues(values);
            } catch (error) {
                const fieldName = fieldByCode[getErrorCode(error)];
                if (fieldName === undefined) {
                    throw error;
                }
                haptics.play("error");
                form.setError(fieldName, { message: getErrorText(error) }, { shouldFocus: true });
            }
        }),
    );
    return { isLoading: isPending, onPress: runAction };
}
