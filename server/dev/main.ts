import { runEntryPoint } from "../src/operator-error.ts";
import { waitForShutdownSignal } from "../src/shutdown.ts";
import { createDevConfig } from "./config.ts";
import { startDevServer } from "./dev-server.ts";
import { getLanAddress } from "./lan-address.ts";
import { seedDatabase } from "./seed/index.ts";

/** PORT 4000 gives 2525, and a second dev server on another PORT gets its own. */
const SMTP_PORT_OFFSET = 2525 - 4000;

await runEntryPoint(async () => {
    const { PORT } = createDevConfig(process.env);
    const server = await startDevServer({
        PUBLIC_URL: `http://${getLanAddress()}:${PORT}`,
        SMTP_PORT: String(Math.max(PORT + SMTP_PORT_OFFSET, 0)),
        ...process.env,
    });
    await seedDatabase(server.context);
    console.log(`Kontor server: ${server.url} (phones: ${server.context.config.PUBLIC_URL})`);
    console.log(
        `Mail: SMTP on port ${server.smtpPort}, sent mail at ${server.url}/dev/mail/outbound`,
    );

    await waitForShutdownSignal();
    await server.stop();
});
