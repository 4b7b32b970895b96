import type { Unsubscribe } from "./unsubscribe";

export interface PushGateway {
    /** Resolves the device's push token, or `null` if the device cannot receive pushes. */
    register(): Promise<string | null>;
    /** A payload holds ids only, never content or names. */
    onReceive(listener: (payload: Record<string, string>) => void): Unsubscribe;
}
