import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, SwitchRow } from "../../components";
import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";

export function AppLockSwitch(): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const { deviceLock } = usePlatform();
    const { isAppLockEnabled, setPreferences } = usePreferences();
    const [isUnavailable, setIsUnavailable] = useState(false);

    async function changeValue(isEnabled: boolean): Promise<void> {
        const result = await deviceLock.authenticate({
            cancelLabel: t("common:cancel"),
            promptMessage: t("appLock.confirmPrompt"),
        });
        setIsUnavailable(result === "unavailable");
        if (result === "rejected") return;
        setPreferences({ isAppLockEnabled: isEnabled && result === "accepted" });
    }

    return (
        <>
            <SwitchRow
                icon="finger-print-outline"
                onChange={changeValue}
                subtitle={t("appLock.summary")}
                title={t("appLock.title")}
                value={isAppLockEnabled}
            />
            {isUnavailable && (
                <Banner
                    className="rounded-row"
                    icon="alert-circle-outline"
                    message={t("appLock.unavailable")}
                />
            )}
        </>
    );
}
