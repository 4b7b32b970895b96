import { use, useRef, useState } from "react";

import { IsConfirmOpenContext } from "./overlays/confirm-open-context";
import { useToast } from "./overlays/ToastProvider";

interface AsyncAction {
    /** False while a confirmation dialog is open, because the action then waits for the member. */
    isPending: boolean;
    runAction: () => void;
}

/** While a promise returned by `action` is pending, further calls are ignored. A rejection is shown as a toast. */
export function useAsyncAction(action: () => unknown): AsyncAction {
    const { showError } = useToast();
    const isConfirmOpen = use(IsConfirmOpenContext);
    const [isPending, setIsPending] = useState(false);
    // State alone would admit a second press that arrives before the next render.
    const isLockedRef = useRef(false);

    function runAction(): void {
        if (isLockedRef.current) {
            return;
        }
        const result = action();
        if (result instanceof Promise) {
            isLockedRef.current = true;
            setIsPending(true);
            void result.catch(showError).finally(() => {
                isLockedRef.current = false;
                setIsPending(false);
            });
        }
    }

    return { isPending: isPending && !isConfirmOpen, runAction };
}
