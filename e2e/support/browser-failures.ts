import type { BrowserContext, ConsoleMessage } from "@playwright/test";

const OWN_HOSTNAMES = ["127.0.0.1", "localhost"];
// An `expo export --dev` bundle opens Metro's reload sockets, which a static server lacks.
const METRO_SOCKET_ERROR = /^WebSocket connection to 'ws:\/\/[^/]+\/(hot|message)' failed/;

/** Reports each console error, uncaught exception and request to a foreign host in `context`. */
export function watchBrowserFailures(
    context: BrowserContext,
    serverUrl: string,
    reportFailure: (description: string) => void,
): void {
    function checkRequestHost(request: { url: () => string }): void {
        // blob: and data: URLs have no hostname.
        const { hostname } = new URL(request.url());
        if (hostname !== "" && !OWN_HOSTNAMES.includes(hostname)) {
            reportFailure(`Request to a foreign host: ${request.url()}`);
        }
    }

    context.on("request", checkRequestHost);
    context.on("page", (page) => page.on("websocket", checkRequestHost));
    context.on("weberror", (webError) => {
        reportFailure(`Uncaught exception: ${webError.error().stack ?? webError.error().message}`);
    });
    context.on("console", (message) => {
        if (
            message.type() === "error" &&
            !isApiRefusal(message, serverUrl) &&
            !METRO_SOCKET_ERROR.test(message.text())
        ) {
            reportFailure(`Console error: ${message.text()} (${message.location().url})`);
        }
    });
}

/** Chromium logs every 4xx response as an error, although the app handles those of the API. */
function isApiRefusal(message: ConsoleMessage, serverUrl: string): boolean {
    return (
        message.location().url.startsWith(`${serverUrl}/`) &&
        /^Failed to load resource: .* status of 4\d\d/.test(message.text())
    );
}
