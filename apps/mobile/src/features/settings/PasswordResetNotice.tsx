import type { ReactNode } from "react";

import { useAccount, useAcknowledgePasswordReset } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Sheet, Text, useOpenMoreScreen } from "../../components";
import { useFormats } from "../../i18n";

/** Reports a password reset on another device. It returns at each launch until it is acknowledged. */
export function PasswordResetNotice(): ReactNode {
    const { t } = useTranslation("settings");
    const { formatDateTime } = useFormats();
    const openMoreScreen = useOpenMoreScreen();
    const { data: account } = useAccount();
    const acknowledgeReset = useAcknowledgePasswordReset();
    const [dismissedResetAt, setDismissedResetAt] = useState<string>();
    if (!account?.passwordResetAt) {
        return null;
    }
    const { member, passwordResetAt } = account;

    function reviewDevices(): void {
        setDismissedResetAt(passwordResetAt);
        openMoreScreen({ params: { userId: member.id }, screen: "Devices" });
    }

    return (
        <Sheet
            isOpen={passwordResetAt !== dismissedResetAt}
            onClose={() => setDismissedResetAt(passwordResetAt)}
            title={t("resetNotice.title")}
        >
            <View className="gap-2 px-4">
                <Text className="pb-3" tone="muted">
                    {t("resetNotice.message", { time: formatDateTime(passwordResetAt) })}
                </Text>
                <Button label={t("resetNotice.review")} onPress={reviewDevices} />
                <Button
                    label={t("resetNotice.acknowledge")}
                    onPress={() => acknowledgeReset.mutateAsync()}
                    variant="secondary"
                />
            </View>
        </Sheet>
    );
}
