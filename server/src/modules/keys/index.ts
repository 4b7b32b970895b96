export { isOrgKeyUnavailable } from "./availability.ts";
export { createKeyRing, type KeyRing } from "./key-ring.ts";
export { createKeysModule } from "./module.ts";
export type { RecordCipher } from "./record-cipher.ts";
