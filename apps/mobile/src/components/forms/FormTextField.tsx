import type { ReactNode } from "react";

import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    "error" | "onBlur" | "onChangeText" | "ref" | "value"
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <TextField
                    error={fieldState.error?.message}
                    onBlur={field.onBlur}
                    onChangeText={field.onChange}
                    ref={field.ref}
                    submitBehavior={props.returnKeyType === "next" ? "submit" : undefined}
                    value={field.value}
                    {...props}
                />
            )}
        />
    );
}
