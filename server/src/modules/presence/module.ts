import type { ServerContext } from "../../context.ts";
import type { MemberSocket } from "../../realtime/socket-server.ts";
import type { ServerModule } from "../../server-module.ts";

import pLimit from "p-limit";
import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineSocketHandler } from "../../realtime/socket-handler.ts";
import { createPresenceDataHandler } from "./personal-data.ts";
import { presenceReportSchema, presenceUpdateEvent, presenceWatchSchema } from "./schemas.ts";
import { reportPresence, watchPresence } from "./service.ts";

/** Keeps a mass disconnection from occupying the database pool. */
const MAX_CONCURRENT_DISCONNECTION_COUNT = 4;

export function createPresenceModule(context: ServerContext): ServerModule {
    const limitDisconnections = pLimit(MAX_CONCURRENT_DISCONNECTION_COUNT);
    const reportingSockets = new WeakSet<MemberSocket>();
    const pendingReports = new Set<Promise<void>>();

    function reportDisconnection(socket: MemberSocket): void {
        const report = limitDisconnections(reportPresence, context, socket, false)
            .catch((error: unknown) => {
                context.logger.warn({ err: error }, "Ending a presence lease failed");
            })
            .finally(() => pendingReports.delete(report));
        pendingReports.add(report);
    }

    return {
        personalData: createPresenceDataHandler(context),
        socketHandlers: [
            defineSocketHandler({
                name: "presence:report",
                payload: presenceReportSchema,
                result: z.object({}),
                async handle({ payload, socket }) {
                    if (!reportingSockets.has(socket)) {
                        reportingSockets.add(socket);
                        socket.on("disconnect", () => reportDisconnection(socket));
                    }
                    await reportPresence(context, socket, payload.isPresent);
                    return {};
                },
            }),
            defineSocketHandler({
                name: "presence:watch",
                payload: presenceWatchSchema,
                result: z.object({ presentUserIds: z.array(idSchema) }),
                handle: async ({ payload, socket }) => ({
                    presentUserIds: await watchPresence(context, socket, payload.userIds),
                }),
            }),
        ],
        serverEvents: [presenceUpdateEvent],
        async stop() {
            await Promise.all(pendingReports);
        },
    };
}
