import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "../../components";

/** A field for an address, identifier or secret, which the keyboard and autofill must not alter. */
export function SettingField<Values extends FieldValues, Output>(
    props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
    return (
        <FormTextField
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            {...props}
        />
    );
}
