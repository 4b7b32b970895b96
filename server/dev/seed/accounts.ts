import type { Caller } from "../../src/api/caller.ts";
import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { readFile } from "node:fs/promises";

import { z } from "zod";

import { getEmailDomain } from "../../src/modules/orgs/index.ts";
import {
    createMemberFixture,
    createOrgFixture,
    createSessionFixture,
    memberOptionsSchema,
} from "../fixtures/accounts.ts";
import { enableSsoFixture } from "../fixtures/sso.ts";

const ACCOUNTS_FILE = new URL("../../../dev/accounts.json", import.meta.url);

const accountsSchema = memberOptionsSchema
    .required()
    .extend({ method: z.enum(["password", "sso"]) })
    .array();

export async function readDevAccounts(): Promise<z.output<typeof accountsSchema>> {
    return accountsSchema.parse(JSON.parse(await readFile(ACCOUNTS_FILE, "utf8")));
}

/** Creates the orgs of dev/accounts.json, and returns the one that the other seed files fill. */
export async function seedAccounts(context: ServerContext): Promise<SeededOrg> {
    await seedOrg(context, { domain: "stadtwerke.example", name: "Stadtwerke Süd" });
    const ssoOrg = await seedOrg(context, { domain: "hansabank.example", name: "Hansa Bank" });
    await enableSsoFixture(context, ssoOrg.id);
    return seedOrg(context, { domain: "klinikum.example", name: "Klinikum Nord" });
}

async function seedOrg(
    context: ServerContext,
    values: { domain: string; name: string },
): Promise<SeededOrg> {
    const accounts = await readDevAccounts();
    const org = await createOrgFixture(context, values);
    const callers = new Map<string, Caller>();
    for (const account of accounts.filter(({ email }) => getEmailDomain(email) === org.domain)) {
        const member = await createMemberFixture(context, org.id, account);
        const { caller } = await createSessionFixture(context, member, "Work phone");
        callers.set(account.email.replace(/[.@].*/, ""), {
            ...caller,
            ipAddress: `192.0.2.${8 + callers.size}`,
        });
    }
    return {
        ...org,
        getCaller(firstName) {
            const caller = callers.get(firstName);
            if (caller === undefined) {
                throw new Error(`dev/accounts.json has no firstName ${firstName} at ${org.domain}`);
            }
            return caller;
        },
    };
}
