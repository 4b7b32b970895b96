import type { ServerContext } from "../../context.ts";
import type { SocketHandler } from "../../realtime/socket-handler.ts";

import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { defineSocketHandler } from "../../realtime/socket-handler.ts";
import { createAuthenticator } from "./authenticator.ts";

export function createRenewalHandler(context: ServerContext): SocketHandler {
    const authenticator = createAuthenticator(context);
    return defineSocketHandler({
        name: "session:renew",
        payload: z.object({ accessToken: z.string() }),
        result: z.object({}),
        verifiesSession: true,
        async handle({ caller, payload, socket }) {
            const renewedCaller = await authenticator.authenticateToken(
                payload.accessToken,
                caller.ipAddress,
            );
            if (renewedCaller.deviceId !== caller.deviceId) {
                throw new ApiError(
                    "forbidden",
                    `accessToken does not belong to deviceId ${caller.deviceId}`,
                );
            }
            socket.data.caller = renewedCaller;
            return {};
        },
    });
}

export function closeExpiredSockets({ clock, realtime }: ServerContext): void {
    const now = clock.now().getTime();
    const expiredSocketIds = [...realtime.getLocalSockets()]
        .filter((socket) => socket.data.caller.accessTokenExpiresAt.getTime() <= now)
        .map((socket) => socket.id);
    realtime.closeSockets(expiredSocketIds, "token_expired");
}
