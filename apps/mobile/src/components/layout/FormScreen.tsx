import type { ReactNode } from "react";

import { Button, type ButtonAction } from "../Button";
import { BarHeader } from "./BarHeader";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

interface FormHeaderProps {
    submit?: ButtonAction;
    subtitle?: string;
    title: string;
}

export function FormHeader({ submit, ...props }: FormHeaderProps): ReactNode {
    return (
        <BarHeader
            actions={submit && <Button variant="text" {...submit} />}
            backKind="close"
            {...props}
        />
    );
}

export function FormScreen({
    children,
    ...props
}: FormHeaderProps & { children: ReactNode }): ReactNode {
    return (
        <Screen>
            <FormHeader {...props} />
            <ScrollBody>{children}</ScrollBody>
        </Screen>
    );
}
