import type { Environment } from "../src/config.ts";
import type { BoundPorts, KontorServer } from "../src/create-server.ts";
import type { AdjustableClock } from "./adjustable-clock.ts";
import type { RelaySink } from "./mail/relay-sink.ts";
import type { FakeServices } from "./services/index.ts";

import cors from "cors";
import express from "express";

import { createServer } from "../src/create-server.ts";
import { createDependencies } from "../src/dependencies.ts";
import { tryParseMessage } from "../src/modules/mail/index.ts";
import { createAdjustableClock } from "./adjustable-clock.ts";
import { createDevConfig } from "./config.ts";
import { createControlRouter } from "./controls/index.ts";
import { createMailControls } from "./controls/mail.ts";
import { prepareDatabase } from "./databases.ts";
import { createLocalResolver } from "./mail/dns.ts";
import { startRelaySink } from "./mail/relay-sink.ts";
import { createStandInMediaServer } from "./media/media-server.ts";
import { createFakeServices } from "./services/index.ts";

export interface DevServer extends Pick<KontorServer, "context" | "modules" | "stop"> {
    clock: AdjustableClock;
    /** The TXT records that the SPF, DKIM and DMARC checks see, by name. */
    dnsRecords: Map<string, string>;
    ports: BoundPorts;
    relaySink: RelaySink;
    services: FakeServices;
    smtpPort: number;
    url: string;
}

/** Starts the real server with the development stand-ins. The dev entry and all tests use it. */
export async function startDevServer(environment: Environment): Promise<DevServer> {
    const relaySink = await startRelaySink();
    const config = createDevConfig({ SMTP_PORT: "0", SMTP_URL: relaySink.url, ...environment });
    await prepareDatabase(config.DATABASE_URL);

    const clock = createAdjustableClock();
    const services = createFakeServices(
        async (): Promise<string> => getLocalUrl(await portsPromise),
        environment.PUBLIC_URL && config.PUBLIC_URL,
    );
    const dnsRecords = new Map<string, string>();
    const dependencies = await createDependencies(config);
    const server = await createServer({
        ...dependencies,
        clock,
        fetch: services.fetch,
        mediaServer:
            config.JANUS_URLS.length > 0
                ? dependencies.mediaServer
                : createStandInMediaServer(dependencies.logger),
        // On Node 20, tsx does not compile the modules of a worker thread.
        parseMail: tryParseMessage,
        resolveDns: createLocalResolver(dnsRecords),
        // Without a key, smtp-server uses its own self-signed certificate.
        smtpCertificate: {},
    });

    const rootApp = express();
    // The browser preview is served from another origin. Phones do not apply CORS.
    rootApp.use(cors({ exposedHeaders: "*", maxAge: 600 }));
    rootApp.use(
        "/dev",
        createControlRouter(server.context, clock, services).use(
            createMailControls(relaySink, () => smtpPort),
        ),
    );
    rootApp.use(services.router);
    rootApp.use(server.app);
    const portsPromise: Promise<BoundPorts> = server.start(rootApp);
    async function stopServer(): Promise<void> {
        await server.stop();
        await relaySink.close();
    }
    const ports = await portsPromise.catch(async (error: unknown) => {
        await stopServer();
        throw error;
    });
    const smtpPort = ports.SMTP_PORT ?? 0;

    return {
        ...server,
        clock,
        dnsRecords,
        ports,
        relaySink,
        services,
        smtpPort,
        stop: stopServer,
        url: getLocalUrl(ports),
    };
}

function getLocalUrl({ PORT }: BoundPorts): string {
    return `http://127.0.0.1:${PORT}`;
}
