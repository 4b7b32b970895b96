import type { ServerModule } from "../../server-module.ts";

import { notificationEvent } from "./schemas.ts";

export function createNotificationsModule(): ServerModule {
    return { serverEvents: [notificationEvent] };
}
