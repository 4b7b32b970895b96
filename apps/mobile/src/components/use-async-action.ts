import { useRef, useState } from "react";

import { useToast } from "./overlays/ToastProvider";

interface AsyncAction {
    isPending: boolean;
    runAction: () => void;
}

/** While a promise returned by `action` is pending, further calls are ignored. A rejection is shown as a toast. */
export function useAsyncAction(action: () => unknown): AsyncAction {
    const { showError } = useToast();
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

    return { isPending, runAction };
}
