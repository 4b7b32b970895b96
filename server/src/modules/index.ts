import type { ServerContext } from "../context.ts";
import type { ServerModule } from "../server-module.ts";

import { createHealthModule } from "./health/index.ts";
import { createSessionsModule } from "./sessions/index.ts";

export function createModules(context: ServerContext): ServerModule[] {
    return [
        // Modules are independent of their order in this list.
        createHealthModule(context),
        createSessionsModule(context),
    ];
}
