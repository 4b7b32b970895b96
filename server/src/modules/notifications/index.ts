export { createNotificationsModule } from "./module.ts";
export { sendPushes } from "./push.ts";
export { deliverNotifications, notifyMember } from "./service.ts";
