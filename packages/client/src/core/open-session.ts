import type { Unsubscribe } from "../platform";
import type { CreateSocket } from "../realtime";
import type { Session, SessionContext, SessionService } from "../session";
import type { CredentialsOptions } from "./session-credentials";

import { createSessionApi } from "../api";
import { openDatabase } from "../database";
import { createOutbox } from "../outbox";
import { combineSubscriptions } from "../platform";
import {
    createQueryClient,
    restoreQueries,
    startQueryInvalidation,
    startQueryPersistence,
} from "../queries";
import { createRealtime } from "../realtime";
import { migrations } from "./migrations";
import { createServices } from "./services";
import { createCredentials } from "./session-credentials";

export interface SessionHandle {
    session: Session;
    start(): Promise<void>;
    /** With `eraseServices`, each service also removes what it stored outside the database. */
    close(options: { eraseServices: boolean }): Promise<void>;
}

/** Builds the dependencies and services of one session. Nothing uses the network before `start`. */
export async function openSession(
    options: CredentialsOptions & { createSocket: CreateSocket },
): Promise<SessionHandle> {
    const { account, platform, createSocket } = options;
    const { serverUrl } = account.identity;
    const {
        database,
        onCommit,
        close: closeDatabase,
    } = await openDatabase(platform.localDatabase, migrations);
    const credentials = createCredentials(options);
    const socket = createSocket(serverUrl, () => credentials.getAccessToken());
    const realtime = createRealtime({ socket, credentials, platform });
    const context: SessionContext = {
        ...account.identity,
        api: createSessionApi(serverUrl, credentials),
        database,
        outbox: createOutbox({ database, onCommit, platform, realtime }),
        platform,
        queryClient: createQueryClient(platform.network),
        realtime,
    };
    const services = createServices(context);
    let stopInfrastructure: Unsubscribe | undefined;

    return {
        session: { ...context, services },
        async start() {
            await restoreQueries(context);
            // A service can change the restored queries when it starts, and its prefetch on
            // connection must follow the invalidation, which cancels running fetches.
            stopInfrastructure = combineSubscriptions([
                startQueryPersistence(context),
                startQueryInvalidation({ ...context, onCommit }),
            ]);
            for (const service of Object.values<SessionService>(services)) await service.start?.();
            stopInfrastructure = combineSubscriptions([
                stopInfrastructure,
                context.outbox.start(),
                realtime.start(),
            ]);
        },
        async close({ eraseServices }) {
            stopInfrastructure?.();
            credentials.close();
            for (const [name, service] of Object.entries<SessionService>(services).reverse()) {
                try {
                    await service.stop?.();
                    if (eraseServices) await service.erase?.();
                } catch (error) {
                    platform.logger.error(`Closing service ${name} failed`, error);
                }
            }
            context.queryClient.clear();
            await closeDatabase();
        },
    };
}
