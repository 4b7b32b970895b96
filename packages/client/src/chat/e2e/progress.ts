import type { StoreApi } from "zustand/vanilla";

import { createStore } from "zustand/vanilla";

export interface EncryptionProgress {
    channelId: string;
    kind: "decrypting" | "preparing";
    /** From 0 to 1. */
    fraction: number;
}

export type ReportProgress = (fraction: number) => void;

export interface ProgressTracker {
    store: StoreApi<{ tasks: EncryptionProgress[] }>;
    /** Lists `task` in the store from its first report until it settles. */
    trackTask: (
        key: Omit<EncryptionProgress, "fraction">,
        task: (reportProgress: ReportProgress) => Promise<void>,
    ) => Promise<void>;
}

export function createProgressTracker(): ProgressTracker {
    const store = createStore(() => ({ tasks: new Array<EncryptionProgress>() }));
    return {
        store,
        trackTask(key, task) {
            let entry: EncryptionProgress | undefined;
            const listOtherTasks = () => store.getState().tasks.filter((other) => other !== entry);
            return task((fraction) => {
                const otherTasks = listOtherTasks();
                entry = { ...key, fraction };
                store.setState({ tasks: [...otherTasks, entry] });
            }).finally(() => {
                if (entry) store.setState({ tasks: listOtherTasks() });
            });
        },
    };
}
