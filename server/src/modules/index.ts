import type { ServerContext } from "../context.ts";
import type { ServerModule } from "../server-module.ts";

import { createAuditModule } from "./audit/index.ts";
import { createCalendarModule } from "./calendar/index.ts";
import { createCallsModule } from "./calls/index.ts";
import { createChatModule } from "./chat/index.ts";
import { createDevicesModule } from "./devices/index.ts";
import { createDriveModule } from "./drive/index.ts";
import { createFailoverModule } from "./failover/index.ts";
import { createFilesModule } from "./files/index.ts";
import { createGdprModule } from "./gdpr/index.ts";
import { createHealthModule } from "./health/index.ts";
import { createInvitationsModule } from "./invitations/index.ts";
import { createKeysModule } from "./keys/index.ts";
import { createMailModule } from "./mail/index.ts";
import { createMembersModule } from "./members/index.ts";
import { createMetricsModule } from "./metrics/index.ts";
import { createMlsModule } from "./mls/index.ts";
import { createNotificationsModule } from "./notifications/index.ts";
import { createOperationsModule } from "./operations/index.ts";
import { createOrgsModule } from "./orgs/index.ts";
import { createPasswordsModule } from "./passwords/index.ts";
import { createPresenceModule } from "./presence/index.ts";
import { createRateLimitsModule } from "./rate-limits/index.ts";
import { createServerInfoModule } from "./server-info/index.ts";
import { createSessionsModule } from "./sessions/index.ts";
import { createSsoModule } from "./sso/index.ts";
import { createTasksModule } from "./tasks/index.ts";

export function createModules(context: ServerContext): ServerModule[] {
    return [
        // Modules are independent of their order in this list.
        createHealthModule(context),
        createAuditModule(context),
        createCalendarModule(context),
        createCallsModule(context),
        createChatModule(context),
        createDevicesModule(context),
        createDriveModule(context),
        createFailoverModule(context),
        createFilesModule(context),
        createGdprModule(context),
        createInvitationsModule(context),
        createMailModule(context),
        createKeysModule(context),
        createMembersModule(context),
        createMetricsModule(context),
        createMlsModule(context),
        createOperationsModule(context),
        createNotificationsModule(context),
        createOrgsModule(context),
        createPasswordsModule(context),
        createPresenceModule(context),
        createRateLimitsModule(context),
        createServerInfoModule(context),
        createSessionsModule(context),
        createSsoModule(context),
        createTasksModule(context),
    ];
}
