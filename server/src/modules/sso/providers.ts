import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { ProviderSettings } from "./schemas.ts";

import { defineSecretCipher } from "../../crypto/service-secrets.ts";
import { providerSettingsSchema } from "./schemas.ts";

export const settingsCipher = defineSecretCipher("sso-settings", providerSettingsSchema);

export interface Provider {
    createsMembers: boolean;
    settings: ProviderSettings;
    ssoEnabled: boolean;
    testedAt: Date;
}

export async function findProvider(
    { config }: ServerContext,
    database: Database,
    orgId: string,
): Promise<Provider | undefined> {
    const row = await database
        .selectFrom("ssoProviders")
        .innerJoin("orgs", "orgs.id", "ssoProviders.orgId")
        .select(["createsMembers", "encryptedSettings", "ssoEnabled", "testedAt"])
        .where("orgId", "=", orgId)
        .executeTakeFirst();
    return (
        row && { ...row, settings: settingsCipher.decrypt(config, orgId, row.encryptedSettings) }
    );
}

/** Subjects can be specific to a client, so another client also removes the members' links. */
export async function saveProvider(
    context: ServerContext,
    transaction: Transaction,
    orgId: string,
    settings: ProviderSettings,
): Promise<void> {
    const previousProvider = await findProvider(context, transaction, orgId);
    if (previousProvider && !isSameClient(previousProvider.settings, settings)) {
        await transaction.deleteFrom("ssoIdentities").where("orgId", "=", orgId).execute();
    }
    const values = {
        encryptedSettings: settingsCipher.encrypt(context.config, orgId, settings),
        testedAt: context.clock.now(),
    };
    await transaction
        .insertInto("ssoProviders")
        .values({ ...values, orgId })
        .onConflict((conflict) => conflict.column("orgId").doUpdateSet(values))
        .execute();
}

export function isSameClient(first: ProviderSettings, second: ProviderSettings): boolean {
    return first.issuer === second.issuer && first.clientId === second.clientId;
}
