import type { Unsubscribe } from "@kontor/client/platform";

import { airplaneModeStore } from "./network";

/** Metro's own host, and `blob:` and `data:` URLs, stay reachable in airplane mode. */
function isBlocked(url: string | URL): boolean {
    const { host } = new URL(url, location.href);
    return airplaneModeStore.getState().isEnabled && host !== "" && host !== location.host;
}

function onBlocked(url: string | URL, disconnect: () => void): Unsubscribe {
    return airplaneModeStore.subscribe(() => {
        if (isBlocked(url)) {
            disconnect();
        }
    });
}

class InterruptibleRequest extends XMLHttpRequest {
    private url: string | URL = "";

    override open(method: string, url: string | URL, isAsync = true): void {
        this.url = url;
        super.open(method, url, isAsync);
    }

    override send(body?: Document | null | XMLHttpRequestBodyInit): void {
        const failRequest = (): void => {
            this.dispatchEvent(new ProgressEvent("error"));
            this.abort();
        };
        if (isBlocked(this.url)) {
            setTimeout(failRequest);
            return;
        }
        this.addEventListener("loadend", onBlocked(this.url, failRequest));
        super.send(body);
    }
}

class InterruptibleWebSocket extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
        super(url, protocols);
        this.addEventListener(
            "close",
            onBlocked(url, () => {
                this.close();
            }),
        );
        if (isBlocked(url)) {
            this.close();
        }
    }

    /** A phone's socket drops data silently, whereas Chromium logs an error after `close`. */
    override send(data: Parameters<WebSocket["send"]>[0]): void {
        if (!isBlocked(this.url)) super.send(data);
    }
}

const browserFetch = window.fetch.bind(window);

window.fetch = (input, options) =>
    isBlocked(input instanceof Request ? input.url : input)
        ? Promise.reject(new TypeError("fetch failed: airplane mode is enabled"))
        : browserFetch(input, options);
window.WebSocket = InterruptibleWebSocket;
window.XMLHttpRequest = InterruptibleRequest;
