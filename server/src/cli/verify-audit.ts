import type { ServerContext } from "../context.ts";

import { z } from "zod";

import { verifyAuditLog } from "../modules/audit/index.ts";
import { OperatorError } from "../operator-error.ts";
import { defineCommand, runWithContext } from "./command.ts";

export const verifyAuditCommand = defineCommand({
    name: "verify-audit",
    summary:
        "Verify every organisation's audit log. Exits with status 1 if an entry is altered or missing.",
    options: z.object({}),
    run: (config) => runWithContext(config, verifyAllOrgs),
});

async function verifyAllOrgs(context: ServerContext): Promise<string> {
    const orgs = await context.database
        .selectFrom("orgs")
        .select(["domain", "id"])
        .orderBy("domain")
        .execute();
    const lines: string[] = [];
    let hasFault = false;
    for (const { domain, id } of orgs) {
        const { fault, intactCount } = await verifyAuditLog(context, id);
        hasFault ||= fault !== null;
        lines.push(
            fault
                ? `${domain}: entry ${fault.sequenceNumber} is ${fault.kind}`
                : `${domain}: intact, entry count ${intactCount}`,
        );
    }
    if (hasFault) {
        throw new OperatorError(lines.join("\n"));
    }
    return lines.join("\n") || "The database has no organisation.";
}
