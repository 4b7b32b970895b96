import { parseConfig } from "./config.ts";
import { createServer } from "./create-server.ts";
import { createDependencies } from "./dependencies.ts";
import { runEntryPoint } from "./operator-error.ts";
import { waitForShutdownSignal } from "./shutdown.ts";

await runEntryPoint(async () => {
    const server = await createServer(await createDependencies(parseConfig(process.env)));
    // Without a listener, a signal would end the process while it already serves requests and jobs.
    const shutdownSignal = waitForShutdownSignal();
    const { PORT: port } = await server.start(server.app);
    server.context.logger.info({ port }, "Kontor is listening");

    try {
        await Promise.race([shutdownSignal, server.waitForLockLoss()]);
    } finally {
        await server.stop();
    }
});
