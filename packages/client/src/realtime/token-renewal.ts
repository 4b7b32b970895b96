import type { ConnectionOptions } from "./maintain-connection";

import { sendRequest } from "./send-request";

/**
 * Hands an open socket a new access token before the current one expires. If that fails, the
 * server closes the socket at the expiry and the reconnection refreshes the token.
 */
export function enableTokenRenewal({ socket, credentials, platform }: ConnectionOptions): void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRenewal(): void {
        clearTimeout(timer);
        if (!socket.connected) return;
        const delayMs = Math.max(credentials.getRenewalTime() - Date.now(), 0);
        timer = setTimeout(() => void renewToken(), delayMs);
    }

    async function renewToken(): Promise<void> {
        try {
            await credentials.refresh();
            await sendRequest(socket, "session:renew", () =>
                socket.emitWithAck("session:renew", {
                    accessToken: credentials.getAccessToken(),
                }),
            );
            scheduleRenewal();
        } catch (error) {
            platform.logger.warn("Renewing the socket's token failed", error);
        }
    }

    socket.on("connect", scheduleRenewal);
    socket.on("disconnect", () => {
        clearTimeout(timer);
    });
}
