import { expect, test } from "vitest";

import { readDevAccounts } from "../../dev/seed/accounts.ts";
import { seedDatabase } from "../../dev/seed/index.ts";
import { signIn } from "../support/accounts.ts";
import { signInWithSso } from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
await seedDatabase(server.context);

test.each(await readDevAccounts())("creates the login $email", async (account) => {
    const response =
        account.method === "sso" ? signInWithSso(server, account.email) : signIn(server, account);

    expect(await response).toMatchObject({ status: 200 });
});

test("leaves a seeded database unchanged", async () => {
    const usersQuery = server.context.database.selectFrom("users").select("id").orderBy("id");
    const expectedUsers = await usersQuery.execute();

    await seedDatabase(server.context);

    expect(await usersQuery.execute()).toEqual(expectedUsers);
});
