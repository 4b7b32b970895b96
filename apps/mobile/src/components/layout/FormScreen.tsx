import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Button, type ButtonAction } from "../Button";
import { OfflineBanner } from "../states/OfflineBanner";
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
    offlineMessage,
    ...props
}: FormHeaderProps & { children: ReactNode; offlineMessage?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <FormHeader {...props} />
            <OfflineBanner message={offlineMessage ?? t("reconnectToSave")} />
            <ScrollBody>{children}</ScrollBody>
        </Screen>
    );
}
