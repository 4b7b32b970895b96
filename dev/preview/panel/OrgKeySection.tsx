import { type ReactNode, useState } from "react";

import { PanelButton, PanelSection } from "./controls";

const HINT_BY_STATE = {
    available: "Restored. Kontor notices within a minute, or on “Verify now” in Admin.",
    revoked: "Revoked. Upload a file, then look at Admin.",
};

export function OrgKeySection({ serverUrl }: { serverUrl: string }): ReactNode {
    const [hint, setHint] = useState("Klinikum Nord keeps its key in the fake key service.");

    async function setKeyState(state: keyof typeof HINT_BY_STATE): Promise<void> {
        try {
            const { ok, status } = await fetch(`${serverUrl}/dev/keys/klinikum-nord`, {
                body: JSON.stringify({ state }),
                headers: { "Content-Type": "application/json" },
                method: "PUT",
            });
            setHint(ok ? HINT_BY_STATE[state] : `The dev server answered ${String(status)}.`);
        } catch (error) {
            setHint(`The dev server is unreachable (${String(error)}).`);
        }
    }

    return (
        <PanelSection hint={hint} title="Key service">
            <div className="grid grid-cols-2 gap-2">
                <PanelButton label="Revoke the key" onClick={() => setKeyState("revoked")} />
                <PanelButton label="Restore the key" onClick={() => setKeyState("available")} />
            </div>
        </PanelSection>
    );
}
