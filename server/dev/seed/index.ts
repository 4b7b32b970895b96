import type { ServerContext } from "../../src/context.ts";

import { seedAccounts } from "./accounts.ts";
import { seedAdministration } from "./administration.ts";
import { seedCalendar } from "./calendar.ts";
import { seedCalls } from "./calls.ts";
import { seedChat } from "./chat.ts";
import { seedDrive } from "./drive.ts";
import { seedMail } from "./mail.ts";
import { seedOrgKey } from "./org-key.ts";
import { seedTasks } from "./tasks.ts";

/** Fills a database that has no org yet. Drop the database to seed it again. */
export async function seedDatabase(context: ServerContext): Promise<void> {
    if (await context.database.selectFrom("orgs").select("id").limit(1).executeTakeFirst()) {
        return;
    }
    const org = await seedAccounts(context);
    await seedOrgKey(context, org);
    await seedAdministration(context, org);
    await seedChat(context, org);
    await seedDrive(context, org);
    await seedCalendar(context, org);
    await seedTasks(context, org);
    await seedMail(context, org);
    await seedCalls(context, org);
}
