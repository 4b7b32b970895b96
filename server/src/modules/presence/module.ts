import type { ServerContext } from "../../context.ts";
import type { MemberSocket } from "../../realtime/socket-server.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineSocketHandler } from "../../realtime/socket-handler.ts";
import { createPresenceDataHandler } from "./personal-data.ts";
import { presenceReportSchema, presenceUpdateEvent, presenceWatchSchema } from "./schemas.ts";
import { reportPresence, watchPresence } from "./service.ts";

export function createPresenceModule(context: ServerContext): ServerModule {
    const pendingReports = new Set<Promise<void>>();

    function reportDisconnection(socket: MemberSocket): void {
        const report = reportPresence(context, socket, false)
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
        onConnection(socket) {
            socket.on("disconnect", () => reportDisconnection(socket));
            return Promise.resolve();
        },
        async stop() {
            await Promise.all(pendingReports);
        },
    };
}
