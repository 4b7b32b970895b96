import { startServer } from "@kontor/testing/server";

import { servePreview } from "../support/global-setup";

export default async function startSeededServers(): Promise<() => Promise<void>> {
    await servePreview();
    const server = await startServer({ TEST_SEED: "true" });
    process.env.TEST_SERVER_URL = server.url;
    return server.stop;
}
