import type { SearchConsent } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button } from "../../../components";

/** Offers to send a search to the server. Offline, the screen's offline banner takes its place. */
export function SearchConsentBanner({ consent }: { consent: SearchConsent }): ReactNode {
    const { t } = useTranslation("search");
    const isOnline = useIsOnline();
    if (consent.status !== "required" || !isOnline) return null;
    return (
        <View className="bg-surface-elevated">
            <Banner icon="lock-closed-outline" message={t("consent.message")} tone="muted" />
            <Button
                className="-mt-2 ml-7 self-start"
                label={t("consent.action")}
                onPress={consent.grantConsent}
                variant="text"
            />
        </View>
    );
}
