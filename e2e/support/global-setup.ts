import type { AddressInfo } from "node:net";

import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import { setup as startSharedServer } from "@kontor/testing/global-setup";
import sirv from "sirv";

/** Workers receive the addresses through E2E_PREVIEW_URL and TEST_SERVER_URL. */
export default async function startServers(): Promise<() => Promise<void>> {
    await servePreview();
    return startSharedServer();
}

export async function servePreview(): Promise<void> {
    process.env.E2E_PREVIEW_URL ??= await serveExport(
        process.env.E2E_EXPORT_DIRECTORY ?? exportPreview(),
    );
}

/** Returns the output directory. */
function exportPreview(): string {
    execFileSync("npm", ["run", "export", "--workspace", "@kontor/preview"], {
        encoding: "utf8",
        env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    });
    return "dev/preview/dist";
}

/** Serves `exportDirectory` on a free port until the process ends, and returns its URL. */
async function serveExport(exportDirectory: string): Promise<string> {
    const server = createServer(sirv(exportDirectory, { single: true })).unref();
    await once(server.listen(0, "127.0.0.1"), "listening");
    const { port } = server.address() as AddressInfo;
    return `http://127.0.0.1:${port}`;
}
