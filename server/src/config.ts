import { z } from "zod";

import { OperatorError } from "./operator-error.ts";
import { callSettings, listMissingCallSecrets } from "./settings/calls.ts";
import { coreSettings } from "./settings/core.ts";
import { mailSettings } from "./settings/mail.ts";
import { storageSettings } from "./settings/storage.ts";

const configSchema = z.object({
    ...coreSettings,
    ...callSettings,
    ...mailSettings,
    ...storageSettings,
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset, because Compose files pass unset variables that way. */
export function parseConfig(environment: Environment): Config {
    const variables = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value !== "");
    const result = configSchema.safeParse(Object.fromEntries(variables));
    if (!result.success) {
        const lines = result.error.issues.map(
            (issue) => `${issue.path.join(".")} ${issue.message}.`,
        );
        throw new OperatorError(lines.join("\n"));
    }
    const missingSecrets = listMissingCallSecrets(result.data);
    if (missingSecrets.length > 0) {
        throw new OperatorError(missingSecrets.join("\n"));
    }
    return result.data;
}
