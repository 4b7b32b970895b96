export { AppLockGate } from "./AppLockGate";
export { AppLockSwitch } from "./AppLockSwitch";
