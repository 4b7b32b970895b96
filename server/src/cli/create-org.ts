import { z } from "zod";

import { emailSchema, textSchema } from "../api/schemas.ts";
import { createOrg, findOrgByDomain, getEmailDomain } from "../modules/orgs/index.ts";
import { OperatorError } from "../operator-error.ts";
import { defineCommand, runWithContext } from "./command.ts";
import { inviteAdmin } from "./invite-admin.ts";

const MAX_ORG_NAME_LENGTH = 120;

export const createOrgCommand = defineCommand({
    name: "create-org",
    summary:
        "Create an organisation for the domain of its first admin's address, and print the invitation.",
    options: z.object({
        name: textSchema.min(1).max(MAX_ORG_NAME_LENGTH),
        "admin-email": emailSchema,
    }),
    run: (config, { "admin-email": email, name }) =>
        runWithContext(config, async (context) => {
            const domain = getEmailDomain(email);
            if (await findOrgByDomain(context.database, domain)) {
                throw new OperatorError(
                    `An organisation with domain ${domain} exists. For a new invitation, run restore-admin --email ${email}.`,
                );
            }
            const org = await context.database
                .transaction()
                .execute((transaction) => createOrg(context, transaction, { domain, name }));
            return `Created ${name} for addresses at ${domain}.\n${await inviteAdmin(context, org.id, email)}`;
        }),
});
