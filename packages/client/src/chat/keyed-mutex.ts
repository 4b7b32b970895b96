import { Mutex } from "async-mutex";

export type KeyedMutex = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one at a time. It is not reentrant. */
export function createKeyedMutex(): KeyedMutex {
    const mutexesByKey = new Map<string, Mutex>();
    return (key, task) => {
        const mutex = mutexesByKey.get(key) ?? new Mutex();
        mutexesByKey.set(key, mutex);
        return mutex.runExclusive(task);
    };
}
