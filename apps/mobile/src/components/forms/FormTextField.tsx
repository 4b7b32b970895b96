import type { TextInput, View } from "react-native";

import { type ReactNode, use, useImperativeHandle, useRef } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { RevealViewContext } from "../layout/ScrollBody";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    "containerRef" | "error" | "onBlur" | "onChangeText" | "ref" | "value"
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const revealView = use(RevealViewContext);
    const containerRef = useRef<View>(null);
    const inputRef = useRef<TextInput>(null);
    // A failed submission focuses the first invalid field. Native focus scrolls only the input into
    // view, without its label, and does not scroll to an input that is already focused.
    useImperativeHandle(
        field.ref,
        () => ({
            focus() {
                inputRef.current?.focus();
                if (containerRef.current) revealView?.(containerRef.current);
            },
        }),
        [revealView],
    );
    return (
        <TextField
            containerRef={containerRef}
            error={fieldState.error?.message}
            onBlur={field.onBlur}
            onChangeText={field.onChange}
            ref={inputRef}
            submitBehavior={props.returnKeyType === "next" ? "submit" : undefined}
            value={field.value}
            {...props}
        />
    );
}
