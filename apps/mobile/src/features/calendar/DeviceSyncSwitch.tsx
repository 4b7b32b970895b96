import type { ReactNode } from "react";

import { useDeviceSync } from "@kontor/client/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, SwitchRow } from "../../components";
import { usePlatform } from "../../platform";

interface DeviceSyncSwitchProps {
    /** Receives true only once the calendar permission is granted. */
    onChange: (isEnabled: boolean) => unknown;
    value: boolean;
}

export function DeviceSyncSwitch({ onChange, value }: DeviceSyncSwitchProps): ReactNode {
    const { t } = useTranslation(["calendar", "common"]);
    const { links } = usePlatform();
    const { failure, requestAccess, syncEvents } = useDeviceSync();
    const [isDenied, setIsDenied] = useState(false);

    async function changeValue(isEnabled: boolean): Promise<void> {
        const isAllowed = !isEnabled || (await requestAccess());
        setIsDenied(!isAllowed);
        if (isAllowed) await onChange(isEnabled);
    }

    return (
        <>
            <SwitchRow
                icon="phone-portrait-outline"
                onChange={changeValue}
                title={t("sync.title")}
                value={value}
            />
            {(isDenied || failure === "denied") && (
                <Banner
                    action={{ label: t("sync.openSettings"), onPress: () => links.openSettings() }}
                    className="rounded-row"
                    icon="alert-circle-outline"
                    message={t("sync.denied")}
                />
            )}
            {value && failure === "unavailable" && (
                <Banner
                    action={{ label: t("common:retry"), onPress: syncEvents }}
                    className="rounded-row"
                    icon="alert-circle-outline"
                    message={t("sync.unavailable")}
                />
            )}
        </>
    );
}
