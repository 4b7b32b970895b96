import type { ReactNode } from "react";

import { useStore } from "zustand";

import { deviceLockStore } from "../stand-ins/device-lock";
import { airplaneModeStore } from "../stand-ins/network";
import { PanelButton, PanelSection, PanelSwitch } from "./controls";

export function DeviceSection({ serverUrl }: { serverUrl: string }): ReactNode {
    const airplaneMode = useStore(airplaneModeStore);
    const { isFingerprintAccepted } = useStore(deviceLockStore);
    return (
        <PanelSection hint="Each tab is its own device. Reloading restarts the app." title="Device">
            <PanelSwitch
                label="Airplane mode"
                onChange={(isEnabled) => {
                    airplaneModeStore.setState({ isEnabled });
                }}
                value={airplaneMode.isEnabled}
            />
            <PanelSwitch
                label="Accept the fingerprint"
                onChange={(value) => deviceLockStore.setState({ isFingerprintAccepted: value })}
                value={isFingerprintAccepted}
            />
            <PanelButton
                label="Open another device"
                // Without `noopener`, the new tab would inherit this tab's `sessionStorage`.
                onClick={() =>
                    window.open(`/?server=${encodeURIComponent(serverUrl)}`, "_blank", "noopener")
                }
            />
        </PanelSection>
    );
}
