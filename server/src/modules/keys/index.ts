export { isOrgKeyUnavailable } from "./availability.ts";
export { createKeyRing, type KeyRing } from "./key-ring.ts";
export { assertMasterKeyMatches } from "./master-key.ts";
export { createKeysModule } from "./module.ts";
export { PLACEHOLDER_TEXT, type RecordCipher } from "./record-cipher.ts";
