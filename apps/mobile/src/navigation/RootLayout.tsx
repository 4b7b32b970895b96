import type { ReactElement, ReactNode } from "react";

import { useSessionState } from "@kontor/client/session";

import { AvatarPhotoContext, ConfirmProvider } from "../components";
import { CallProvider, IncomingCall } from "../features/calls";
import { MailLanguage } from "../features/mail";
import { NotificationProvider } from "../features/notifications";
import { ErasedMemberName, renderMemberPhoto } from "../features/people";
import { PasswordResetNotice, UpdateRequiredNotice } from "../features/settings";

/** Wraps the root stack inside the navigation container: the parent of app-wide overlays. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
    return (
        <AvatarPhotoContext value={renderMemberPhoto}>
            <NotificationProvider>
                <ConfirmProvider>
                    <CallProvider>
                        {children}
                        <SessionOverlays />
                    </CallProvider>
                </ConfirmProvider>
            </NotificationProvider>
        </AvatarPhotoContext>
    );
}

function SessionOverlays(): ReactNode {
    return (
        useSessionState().status === "signed-in" && (
            <>
                <ErasedMemberName />
                <MailLanguage />
                <PasswordResetNotice />
                <IncomingCall />
                <UpdateRequiredNotice />
            </>
        )
    );
}
