import type { ReactElement, ReactNode } from "react";

import { ConfirmProvider } from "../components";

/** Wraps the root stack inside the navigation container: the parent of app-wide overlays. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
    return <ConfirmProvider>{children}</ConfirmProvider>;
}
