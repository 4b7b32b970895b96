import type { FullConfig } from "@playwright/test";

import { startServer } from "@kontor/testing/server";

import { servePreview } from "../support/global-setup";

/** Each worker gets its own server, because one member's devices share calls and read markers. */
export default async function startSeededServers({
    workers,
}: FullConfig): Promise<() => Promise<unknown>> {
    await servePreview();
    const servers = await Promise.all(
        Array.from({ length: workers }, () => startServer({ TEST_SEED: "true" })),
    );
    process.env.SEEDED_SERVER_URLS = servers.map(({ url }) => url).join();
    return () => Promise.all(servers.map((server) => server.stop()));
}

export function getWorkerServerUrl(parallelIndex: number): string {
    const url = process.env.SEEDED_SERVER_URLS?.split(",")[parallelIndex];
    if (!url) throw new Error(`SEEDED_SERVER_URLS has no entry for parallelIndex ${parallelIndex}`);
    return url;
}
