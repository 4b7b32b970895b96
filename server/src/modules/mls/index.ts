export { presentDeviceKeys } from "./device-keys.ts";
export { claimKeyPackages } from "./key-packages.ts";
export { createMlsModule } from "./module.ts";
export { deviceIdsSchema, deviceKeySchema } from "./schemas.ts";
export {
    decodeMessage,
    type DeviceCredential,
    type GroupVersion,
    readCredential,
    readGroupVersion,
} from "./wire-format.ts";
