import type { ReactNode } from "react";

import { useStore } from "zustand";

import { airplaneModeStore } from "../stand-ins/network";
import { PanelButton, PanelSection, PanelSwitch } from "./controls";

export function DeviceSection({ serverUrl }: { serverUrl: string }): ReactNode {
    const airplaneMode = useStore(airplaneModeStore);
    return (
        <PanelSection hint="Each tab is its own device. Reloading restarts the app." title="Device">
            <PanelSwitch
                label="Airplane mode"
                onChange={(isEnabled) => {
                    airplaneModeStore.setState({ isEnabled });
                }}
                value={airplaneMode.isEnabled}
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
