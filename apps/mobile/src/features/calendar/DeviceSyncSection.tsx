import type { ReactNode } from "react";

import { useDeviceSync } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";

import { Section } from "../../components";
import { DeviceSyncSwitch } from "./DeviceSyncSwitch";

/** The setting for all of the member's events. */
export function DeviceSyncSection(): ReactNode {
    const { t } = useTranslation("calendar");
    const { isEnabled, setDefaultSync } = useDeviceSync();
    return (
        <Section hint={t("sync.hint")} label={t("title")}>
            <DeviceSyncSwitch onChange={setDefaultSync} value={isEnabled} />
        </Section>
    );
}
