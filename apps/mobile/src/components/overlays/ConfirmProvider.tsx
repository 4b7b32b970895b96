import { createContext, type ReactNode, useCallback, useState } from "react";

import { usePlatform } from "../../platform";
import { useRequiredContext } from "../../use-required-context";
import { IsConfirmOpenContext } from "./confirm-open-context";
import { ConfirmDialog, type ConfirmOptions } from "./ConfirmDialog";
import { OverlayHost } from "./Overlay";

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
    options: ConfirmOptions;
    resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Includes `OverlayHost`, because the content of a sheet may call `useConfirm` too. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
    const { haptics } = usePlatform();
    const [requests, setRequests] = useState<ConfirmRequest[]>([]);
    const confirm = useCallback<Confirm>(
        (options) =>
            new Promise((resolve) => {
                haptics.play("warning");
                setRequests((queue) => [...queue, { options, resolve }]);
            }),
        [haptics],
    );
    const [request] = requests;
    return (
        <ConfirmContext value={confirm}>
            <IsConfirmOpenContext value={request !== undefined}>
                <OverlayHost>
                    {children}
                    {request && (
                        <ConfirmDialog
                            {...request.options}
                            onResult={(isConfirmed) => {
                                setRequests((queue) => queue.filter((entry) => entry !== request));
                                request.resolve(isConfirmed);
                            }}
                        />
                    )}
                </OverlayHost>
            </IsConfirmOpenContext>
        </ConfirmContext>
    );
}

/** Returns a function that shows a dialog and resolves to true when the member confirms. */
export function useConfirm(): Confirm {
    return useRequiredContext(ConfirmContext, "ConfirmProvider");
}
