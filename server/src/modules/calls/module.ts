import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { reportError } from "../../api/report-error.ts";
import { idSchema, tokenSchema } from "../../api/schemas.ts";
import { coalesceRuns } from "../../coalesce-runs.ts";
import { defineJobHandler } from "../../jobs/job.ts";
import { defineSocketHandler } from "../../realtime/socket-handler.ts";
import { destroyRoomJob } from "./lifecycle.ts";
import { HEARTBEAT_INTERVAL_MS } from "./limits.ts";
import { evictExpiredGuests, evictRevokedDevices, expireSlots } from "./participants/eviction.ts";
import { joinAsMember } from "./participants/join.ts";
import { createCallDataHandler } from "./personal-data.ts";
import { expireRingingCalls } from "./ringing.ts";
import { roomServerEvents } from "./room/events.ts";
import { createRooms } from "./room/rooms.ts";
import { createGuestRoutes } from "./routes/guest-routes.ts";
import { createHostRoutes } from "./routes/host-routes.ts";
import { createMemberRoutes } from "./routes/member-routes.ts";
import { admissionSchema } from "./schemas.ts";

export function createCallsModule(context: ServerContext): ServerModule {
    const backgroundTasks = new Set<Promise<unknown>>();
    let heartbeatTimer: NodeJS.Timeout | undefined;

    function runInBackground(task: Promise<void>): void {
        const trackedTask = task
            .catch((error: unknown) => reportError(context.logger, error))
            .finally(() => backgroundTasks.delete(trackedTask));
        backgroundTasks.add(trackedTask);
    }

    const rooms = createRooms(context, runInBackground);
    const enforceTimeouts = coalesceRuns(async () => {
        await expireRingingCalls(context);
        await expireSlots(context);
        await evictExpiredGuests(context);
    });

    return {
        personalData: createCallDataHandler(context),
        routes: [
            ...createMemberRoutes(context),
            ...createHostRoutes(context),
            ...createGuestRoutes(context),
        ],
        socketHandlers: [
            defineSocketHandler({
                name: "call:join",
                payload: z.object({ callId: idSchema, linkToken: tokenSchema.optional() }),
                result: admissionSchema,
                handle: ({ caller, payload }) => joinAsMember(context, caller, payload),
            }),
        ],
        socketNamespace: rooms.namespace,
        serverEvents: roomServerEvents,
        jobHandlers: [defineJobHandler(destroyRoomJob, context.mediaServer.destroyRoom)],
        revocationListener: {
            afterCommit: (revocation) => evictRevokedDevices(context, revocation),
        },
        start() {
            heartbeatTimer = setInterval(() => {
                rooms.pingConnections();
                runInBackground(enforceTimeouts());
            }, HEARTBEAT_INTERVAL_MS);
        },
        async stop() {
            clearInterval(heartbeatTimer);
            await Promise.all(backgroundTasks);
        },
    };
}
