export {
    findRefusedCredentials,
    getFingerprint,
    getPinnedDevices,
    pinCredentials,
    type PinnedDevice,
    setDeviceTrust,
} from "./device-directory";
export { eraseIdentity, generateSecret, secretSchema } from "./identity";
export { consumeKeyPackage, findKeyPackage } from "./key-package-store";
export { createMlsDevice, type MlsDevice } from "./mls-device";
export {
    type ApplicationMessage,
    type DecryptedMessage,
    decryptMessage,
    encryptMessage,
} from "./protocol/application-messages";
export {
    createMemberCommit,
    type GroupChanges,
    type OutgoingCommit,
} from "./protocol/create-commit";
export { type DeviceCredential, listLeaves } from "./protocol/credentials";
export {
    countOwnMessages,
    deserializeGroupState,
    getGroupVersion,
    type GroupState,
    isSameVersion,
    MAX_MESSAGES_PER_EPOCH,
    serializeGroupState,
} from "./protocol/group-state";
export {
    createExternalCommit,
    createInitialState,
    joinByWelcome,
    parseGroupInfo,
} from "./protocol/join-group";
export { parseKeyPackage } from "./protocol/key-packages";
export { applyCommit, parseCommit, type ParsedCommit } from "./protocol/process-commit";
export { mlsMigrations } from "./tables";
export { isWelcomeUsed, markWelcomeUsed } from "./used-welcomes";
