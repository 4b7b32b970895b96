import type { RequestListener } from "node:http";

import { createServer } from "node:http";

import { expect, onTestFinished, test, vi } from "vitest";

import { createDevConfig } from "../../dev/config.ts";
import { listenOnPort } from "../../src/http/listen.ts";
import { fetchOutbound } from "../../src/http/outbound.ts";

/** Returns the origin of a server that lasts until the test ends. */
async function startService(handleRequest: RequestListener) {
    const server = createServer(handleRequest);
    onTestFinished(() => server.close().closeAllConnections());
    const port = await listenOnPort(server, { host: "127.0.0.1", port: 0, variableName: "PORT" });
    return `http://127.0.0.1:${port}`;
}

async function fetchText(url: string, allowedOrigins: string, timeoutMs = 20_000) {
    const config = createDevConfig({ OUTBOUND_ALLOWED_ORIGINS: allowedOrigins });
    return (await fetchOutbound({ config, fetch }, url, { timeoutMs })).text();
}

test("sends a request to a listed origin", async () => {
    const origin = await startService((_request, response) => response.end("body"));

    expect(await fetchText(`${origin}/path`, origin)).toBe("body");
});

test("sends no request to an unlisted origin", async () => {
    const handleRequest = vi.fn();
    const origin = await startService(handleRequest);

    await expect(fetchText(origin, "")).rejects.toMatchObject({ code: "origin_not_allowed" });
    expect(handleRequest).not.toHaveBeenCalled();
});

test("follows no redirect", async () => {
    const handleRequest = vi.fn();
    const location = await startService(handleRequest);
    const origin = await startService((_request, response) =>
        response.writeHead(307, { location }).end(),
    );

    await expect(fetchText(origin, origin)).rejects.toThrow("fetch failed");
    expect(handleRequest).not.toHaveBeenCalled();
});

test("times out on a body that does not end", async () => {
    const origin = await startService((_request, response) => response.write("partial"));

    await expect(fetchText(origin, origin, 50)).rejects.toMatchObject({ name: "TimeoutError" });
});
