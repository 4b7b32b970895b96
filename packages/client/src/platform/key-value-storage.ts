export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** Holds secrets. Values never leave the device, not even in a backup. */
export type SecureStorage = KeyValueStorage;
