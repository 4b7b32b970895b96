import type { ColorScheme } from "./tokens";

import {
    createContext,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
    use,
    useEffect,
    useState,
} from "react";

import { useRequiredContext } from "../use-required-context";
import { useTheme } from "./ThemeScope";

const IsDarkContext = createContext(false);
const SetRequestCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function OverlaySchemeProvider({ children }: { children: ReactNode }): ReactNode {
    // A count, because the next screen can mount its request before the previous one unmounts.
    const [requestCount, setRequestCount] = useState(0);
    return (
        <SetRequestCountContext value={setRequestCount}>
            <IsDarkContext value={requestCount > 0}>{children}</IsDarkContext>
        </SetRequestCountContext>
    );
}

/** While it is mounted, toasts, dialogs and sheets are dark in both themes. */
export function DarkOverlays(): null {
    const setRequestCount = useRequiredContext(SetRequestCountContext, "OverlaySchemeProvider");
    useEffect(() => {
        setRequestCount((count) => count + 1);
        return () => setRequestCount((count) => count - 1);
    }, [setRequestCount]);
    return null;
}

/** The scheme for content that is drawn above the current screen. */
export function useOverlayScheme(): ColorScheme {
    const { scheme } = useTheme();
    return use(IsDarkContext) ? "dark" : scheme;
}
