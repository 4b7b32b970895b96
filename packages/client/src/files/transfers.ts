import type { StoreApi } from "zustand/vanilla";

import type { ClientErrorCode } from "../api";

import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { getErrorCode } from "../api";

export interface TransferState {
    /** Why the last attempt stopped, or `null` while bytes move. */
    errorCode: ClientErrorCode | null;
    transferredBytes: number;
}

export interface TransferControl {
    reportProgress: (transferredBytes: number) => void;
    signal: AbortSignal;
}

export interface Transfers {
    /** By file id. A transfer that completes or is aborted has no entry. */
    store: StoreApi<Record<string, TransferState | undefined>>;
    /** Transfers of one file run one at a time. */
    runTransfer<Result>(
        fileId: string,
        signal: AbortSignal | undefined,
        transfer: (control: TransferControl) => Promise<Result>,
    ): Promise<Result>;
    isRunning: (fileId: string) => boolean;
    /** Resolves when no transfer can write to the file system any more. */
    abortTransfers: () => Promise<void>;
}

export function createTransfers(): Transfers {
    const store: Transfers["store"] = createStore(() => ({}));
    const mutexesByFileId = new Map<string, Mutex>();
    const controllers = new Set<AbortController>();

    function removeState(fileId: string): void {
        store.setState(({ [fileId]: _removedState, ...states }) => states, true);
    }

    return {
        store,
        async runTransfer(fileId, callerSignal, transfer) {
            const controller = new AbortController();
            const abortTransfer = () => controller.abort();
            controllers.add(controller);
            callerSignal?.addEventListener("abort", abortTransfer);
            if (callerSignal?.aborted) abortTransfer();
            const mutex = mutexesByFileId.get(fileId) ?? new Mutex();
            mutexesByFileId.set(fileId, mutex);
            const control: TransferControl = {
                reportProgress: (transferredBytes) =>
                    store.setState({ [fileId]: { errorCode: null, transferredBytes } }),
                signal: controller.signal,
            };
            try {
                const result = await mutex.runExclusive(() => transfer(control));
                removeState(fileId);
                return result;
            } catch (error) {
                const transferredBytes = store.getState()[fileId]?.transferredBytes ?? 0;
                if (control.signal.aborted) removeState(fileId);
                else
                    store.setState({
                        [fileId]: { errorCode: getErrorCode(error), transferredBytes },
                    });
                throw error;
            } finally {
                callerSignal?.removeEventListener("abort", abortTransfer);
                controllers.delete(controller);
                if (!mutex.isLocked()) mutexesByFileId.delete(fileId);
            }
        },
        isRunning: (fileId) => mutexesByFileId.has(fileId),
        async abortTransfers() {
            for (const controller of controllers) controller.abort();
            await Promise.all([...mutexesByFileId.values()].map((mutex) => mutex.waitForUnlock()));
        },
    };
}
