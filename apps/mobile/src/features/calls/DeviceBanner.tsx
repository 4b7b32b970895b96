import type { LocalMedia } from "@kontor/client/calls";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../../components";
import { usePlatform } from "../../platform";

/** Names the devices that Kontor may not use or cannot find. */
export function DeviceBanner({ localMedia }: { localMedia: LocalMedia }): ReactNode {
    const { t } = useTranslation("calls");
    const { links } = usePlatform();
    const { camera, microphone } = useStore(localMedia.store, (state) => state.failures);
    const failure = [camera, microphone].includes("denied") ? "denied" : (camera ?? microphone);
    if (failure === undefined) return null;

    const singleDevice = camera === failure ? "camera" : "microphone";
    const devices = camera === microphone ? "both" : singleDevice;
    const settingsAction = { label: t("devices.settings"), onPress: () => links.openSettings() };
    return (
        <Banner
            action={failure === "denied" ? settingsAction : undefined}
            icon={devices === "camera" ? "videocam-off-outline" : "mic-off-outline"}
            message={t(`devices.${failure}.${devices}`)}
            tone={failure === "denied" ? "warning" : "muted"}
        />
    );
}
