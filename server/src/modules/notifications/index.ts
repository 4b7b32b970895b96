export { createNotificationsModule } from "./module.ts";
export { notifyMember } from "./service.ts";
