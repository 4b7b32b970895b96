import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";

import { useErrorText } from "../../i18n";
import { usePlatform } from "../../platform";
import { TRANSITION_DURATION_MS } from "../../theme";
import { useRequiredContext } from "../../use-required-context";
import { Toast, type ToastContent } from "./Toast";

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;

/** The time for which a toast offers its action. Delay an undoable operation by this much. */
export const UNDO_DURATION_MS = LONG_TOAST_DURATION_MS + TRANSITION_DURATION_MS;

interface ToastControls {
    /** Shows the translated text of `error`. */
    showError: (error: unknown) => void;
    showToast: (message: string, action?: ToastContent["action"]) => void;
}

const ToastContext = createContext<null | ToastControls>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const { haptics } = usePlatform();
    const getErrorText = useErrorText();
    const [toast, setToast] = useState<null | ToastContent>(null);
    const controls = useMemo<ToastControls>(
        () => ({
            showError: (error) => {
                haptics.play("error");
                setToast({ isError: true, message: getErrorText(error) });
            },
            showToast: (message, action) => {
                setToast({ action, isError: false, message });
            },
        }),
        [getErrorText, haptics],
    );

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }
        const duration = toast.isError || toast.action ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
        const timer = setTimeout(() => {
            setToast(null);
        }, duration);
        return () => {
            clearTimeout(timer);
        };
    }, [toast]);

    function handleActionPress(): void {
        setToast(null);
        Promise.resolve(toast?.action?.onPress()).catch(controls.showError);
    }

    return (
        <ToastContext value={controls}>
            {children}
            {toast && <Toast {...toast} onActionPress={handleActionPress} />}
        </ToastContext>
    );
}

export function useToast(): ToastControls {
    return useRequiredContext(ToastContext, "ToastProvider");
}
