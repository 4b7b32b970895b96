export { createKeyRing, type KeyRing } from "./key-ring.ts";
export type { RecordCipher } from "./record-cipher.ts";
