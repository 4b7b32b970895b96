import { getCssVariables } from "@kontor/mobile/src/theme/tokens";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { NotificationBanner } from "./NotificationBanner";
import { PanelButton } from "./panel/controls";

const MIN_WIDE_WIDTH = 900;

interface PreviewLayoutProps {
    children: ReactNode;
    panel: ReactNode;
}

/** A wide window shows a phone frame beside `panel`. A narrow one opens it from the top edge. */
export function PreviewLayout({ children, panel }: PreviewLayoutProps): ReactNode {
    const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
    const [isPanelOpen, setIsPanelOpen] = useState(false);
    const frameClassName = isWide
        ? "box-content h-[844px] max-h-[calc(100vh-48px)] w-[390px] rounded-[30px] border-8 border-solid border-black ring-1 ring-border-strong"
        : "h-full w-full";
    return (
        <div
            className="flex min-w-0 flex-1 items-center justify-center gap-12 bg-surface-elevated text-[13px] text-body"
            style={getCssVariables("dark")}
        >
            <main
                className={`relative isolate flex overflow-clip bg-[var(--device-background)] ${frameClassName}`}
            >
                {children}
                <NotificationBanner />
            </main>
            {isWide && <aside className="max-h-full w-[380px] overflow-y-auto py-6">{panel}</aside>}
            {!isWide && isPanelOpen && (
                <aside className="fixed inset-0 flex flex-col gap-5 overflow-y-auto bg-surface-elevated p-4">
                    <PanelButton
                        label="Back to the app"
                        onClick={() => {
                            setIsPanelOpen(false);
                        }}
                    />
                    {panel}
                </aside>
            )}
            {!isWide && !isPanelOpen && (
                <button
                    aria-label="Preview controls"
                    className="fixed top-0 h-2 w-24 rounded-b bg-accent opacity-0 hover:opacity-100 focus-visible:opacity-100"
                    onClick={() => {
                        setIsPanelOpen(true);
                    }}
                    type="button"
                />
            )}
        </div>
    );
}
