import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { captureDeviceStore } from "../stand-ins/calls";
import { PanelButton, PanelSection, PanelSwitch } from "./controls";

const DEVICE_SWITCHES = [
    { key: "isMicrophoneAllowed", label: "Microphone permission" },
    { key: "isCameraAllowed", label: "Camera permission" },
    { key: "hasCamera", label: "Has a camera" },
] as const;

export function CallsSection({ serverUrl }: { serverUrl: string }): ReactNode {
    const devices = useStore(captureDeviceStore);
    const [hint, setHint] = useState("Simulated guests join the call that started last.");

    async function changeGuests(method: "DELETE" | "POST", confirmation: string): Promise<void> {
        const callResponse = await fetch(`${serverUrl}/dev/calls/latest`);
        if (!callResponse.ok) {
            setHint("No call is live. Start one first.");
            return;
        }
        const callId = await callResponse.text();
        const response = await fetch(`${serverUrl}/dev/calls/${callId}/simulated-guests`, {
            method,
        });
        setHint(response.ok ? confirmation : "The call’s link admits no guests. Start a new call.");
    }

    return (
        <PanelSection hint={hint} title="Calls">
            {DEVICE_SWITCHES.map(({ key, label }) => (
                <PanelSwitch
                    key={key}
                    label={label}
                    onChange={(value) => captureDeviceStore.setState({ [key]: value })}
                    value={devices[key]}
                />
            ))}
            <PanelButton
                label="Fill the latest call to 50"
                onClick={() => changeGuests("POST", "The call is full. Try to join it.")}
            />
            <PanelButton
                label="Remove the simulated guests"
                onClick={() => changeGuests("DELETE", "The simulated guests have left.")}
            />
        </PanelSection>
    );
}
