import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { defineRoute } from "../../http/route.ts";
import { createNotificationDataHandler } from "./personal-data.ts";
import { deleteRegistrations, upsertRegistration } from "./repository.ts";
import { notificationEvent, pushRegistrationSchema } from "./schemas.ts";

export function createNotificationsModule(context: ServerContext): ServerModule {
    return {
        personalData: createNotificationDataHandler(context),
        routes: [
            defineRoute({
                operationId: "registerPushToken",
                method: "put",
                path: "/me/push-registration",
                summary: "Set the calling device's push token and the kinds to push",
                access: "member",
                input: { body: pushRegistrationSchema },
                output: z.void(),
                handle: ({ body, caller }) => upsertRegistration(context.database, caller, body),
            }),
        ],
        serverEvents: [notificationEvent],
        revocationListener: {
            beforeCommit: (transaction, { deviceIds }) =>
                deleteRegistrations(transaction, deviceIds),
        },
    };
}
