import { runEntryPoint } from "../src/operator-error.ts";
import { waitForShutdownSignal } from "../src/shutdown.ts";
import { startDevServer } from "./dev-server.ts";

await runEntryPoint(async () => {
    const server = await startDevServer(process.env);
    console.log(`Kontor server: ${server.url}`);

    await waitForShutdownSignal();
    await server.stop();
});
