import type { Environment } from "../config.ts";

import { OperatorError } from "../operator-error.ts";
import { confirmRestoreCommand } from "./confirm-restore.ts";
import { createOrgCommand } from "./create-org.ts";
import { disableSsoCommand } from "./disable-sso.ts";
import { migrateCommand } from "./migrate.ts";
import { restoreAdminCommand } from "./restore-admin.ts";
import { verifyAuditCommand } from "./verify-audit.ts";

const COMMANDS = [
    migrateCommand,
    createOrgCommand,
    confirmRestoreCommand,
    restoreAdminCommand,
    disableSsoCommand,
    verifyAuditCommand,
];

/** Returns the command's output. */
export async function runCommand(
    [name = "--help", ...commandArguments]: string[],
    environment: Environment,
): Promise<string> {
    if (name === "--help") {
        return formatHelp();
    }
    const command = COMMANDS.find((candidate) => candidate.name === name);
    if (command === undefined) {
        throw new OperatorError(`The command ${name} is unknown.\n\n${formatHelp()}`);
    }
    return command.execute(commandArguments, environment);
}

function formatHelp(): string {
    const entries = COMMANDS.map(({ summary, usage }) => `  ${usage}\n      ${summary}`);
    return ["Usage: npm run cli -- <command>", "", ...entries].join("\n");
}
