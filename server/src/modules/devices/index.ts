export { createDevicesModule } from "./module.ts";
export { registerDevice } from "./repository.ts";
export { announceRevocation, revokeDevices } from "./revocation.ts";
export { type DeviceIdentity, deviceIdentitySchema } from "./schemas.ts";
export { revokeDevice } from "./service.ts";
