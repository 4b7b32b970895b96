export { createPresenceModule } from "./module.ts";
