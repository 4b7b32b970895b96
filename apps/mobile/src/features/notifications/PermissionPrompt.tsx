import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, MenuRow } from "../../components";
import { usePreferences } from "../../preferences";
import { usePermission } from "./permission-context";

/** Precedes the system's permission dialog, which iOS shows only once. */
export function PermissionPrompt(): ReactNode {
    const { t } = useTranslation("notifications");
    const { permission, requestPermission } = usePermission();
    const { isNotificationPromptAnswered, setPreferences } = usePreferences();
    if (permission !== "undetermined" || isNotificationPromptAnswered) return null;
    return (
        <View className="border-t border-border-strong bg-surface-elevated px-4 py-2.5">
            <MenuRow
                action={
                    <IconButton
                        icon="close"
                        iconSize={18}
                        label={t("prompt.dismiss")}
                        onPress={() => setPreferences({ isNotificationPromptAnswered: true })}
                        tone="muted"
                    />
                }
                hasChevron={false}
                icon="notifications-outline"
                iconTone="accent"
                onPress={requestPermission}
                subtitle={t("prompt.message")}
                title={t("prompt.title")}
            />
        </View>
    );
}
