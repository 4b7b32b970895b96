import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "../Button";
import { Text } from "../Text";
import { Overlay } from "./Overlay";

export interface ConfirmOptions {
    cancelLabel?: string;
    confirmLabel: string;
    message?: string;
    title: string;
}

interface ConfirmDialogProps extends ConfirmOptions {
    onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
    cancelLabel,
    confirmLabel,
    message,
    onResult,
    title,
}: ConfirmDialogProps): ReactNode {
    const { t } = useTranslation();

    function handleCancel(): void {
        onResult(false);
    }

    return (
        <Overlay onDismiss={handleCancel}>
            <ScrollView
                bounces={false}
                className="bg-black/60"
                contentContainerClassName="grow items-center justify-center px-6 py-16"
            >
                <View
                    aria-label={title}
                    className="w-full max-w-[360px] gap-2 rounded-sheet border border-border-strong bg-surface p-5"
                    role="alertdialog"
                >
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {message !== undefined && <Text tone="muted">{message}</Text>}
                    <Button
                        className="mt-3"
                        label={confirmLabel}
                        onPress={() => {
                            onResult(true);
                        }}
                    />
                    <Button
                        label={cancelLabel ?? t("cancel")}
                        onPress={handleCancel}
                        variant="secondary"
                    />
                </View>
            </ScrollView>
        </Overlay>
    );
}
