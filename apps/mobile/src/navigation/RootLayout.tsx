import type { ReactElement, ReactNode } from "react";

import { useSessionState } from "@kontor/client/session";

import { ConfirmProvider } from "../components";
import { CallProvider, IncomingCall } from "../features/calls";
import { PasswordResetNotice } from "../features/settings";
import { ErasedMemberName } from "../features/people";

/** Wraps the root stack inside the navigation container: the parent of app-wide overlays. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
    return (
        <ConfirmProvider>
            <CallProvider>
                {children}
                <SessionOverlays />
            </CallProvider>
        </ConfirmProvider>
    );
}

function SessionOverlays(): ReactNode {
    return (
        useSessionState().status === "signed-in" && (
            <>
                <ErasedMemberName />
                <PasswordResetNotice />
                <IncomingCall />
            </>
        )
    );
}
