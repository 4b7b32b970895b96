import { getRandomValues } from "expo-crypto";

/** Hermes has no `crypto` global, and uuid reads `crypto.getRandomValues`. */
export function installRandomValues(): void {
    Object.defineProperty(globalThis, "crypto", { configurable: true, value: { getRandomValues } });
}
