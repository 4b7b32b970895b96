import { runEntryPoint } from "../src/operator-error.ts";
import { waitForShutdownSignal } from "../src/shutdown.ts";
import { createDevConfig } from "./config.ts";
import { startDevServer } from "./dev-server.ts";
import { getLanAddress } from "./lan-address.ts";
import { seedDatabase } from "./seed/index.ts";

await runEntryPoint(async () => {
    const server = await startDevServer({
        PUBLIC_URL: `http://${getLanAddress()}:${createDevConfig(process.env).PORT}`,
        ...process.env,
    });
    await seedDatabase(server.context);
    console.log(`Kontor server: ${server.url} (phones: ${server.context.config.PUBLIC_URL})`);

    await waitForShutdownSignal();
    await server.stop();
});
