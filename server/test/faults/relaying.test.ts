import { sql } from "kysely";
import PostalMime from "postal-mime";
import { expect, onTestFinished, test } from "vitest";

import { createOutsideEmail, listMail, listRelayedMail, submitMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "silent" });
const { database } = server.context;

/** Makes PostgreSQL refuse the next `operation` on outgoing_mail, once. */
async function failOnce(operation: "DELETE" | "UPDATE"): Promise<void> {
    // A sequence keeps its value through the rollback.
    await sql`
        CREATE SCHEMA fault;
        CREATE SEQUENCE fault.attempts;
        CREATE FUNCTION fault.fail_once() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            ASSERT nextval('fault.attempts') > 1;
            RETURN NULL;
        END $$;
        CREATE TRIGGER fail_once BEFORE ${sql.raw(operation)} ON outgoing_mail
        EXECUTE FUNCTION fault.fail_once()
    `.execute(database);
    onTestFinished(() => database.schema.dropSchema("fault").cascade().execute());
}

async function waitForEmptyQueue(): Promise<void> {
    await expect.poll(() => database.selectFrom("outgoingMail").select("id").execute()).toEqual([]);
}

test.each(["UPDATE", "DELETE"] as const)(
    "sends a mail and its failure notice once if the %s after the relay's reply fails",
    async (operation) => {
        const sender = await createMember(server);
        const email = createOutsideEmail();
        await failOnce(operation);

        await submitMail(sender, { to: [{ email }, { email: `reject-${email}` }] }).expect(204);

        await waitForEmptyQueue();
        expect(listRelayedMail(server, email)).toHaveLength(1);
        expect(await listMail(sender)).toHaveLength(1);
    },
);

test("repeats the Message-ID in a later attempt", async () => {
    const emails = [createOutsideEmail(), createOutsideEmail()] as const;
    server.relaySink.replyCodes.set(emails[1], 451);
    await submitMail(await createMember(server), { to: emails.map((email) => ({ email })) });
    await expect.poll(() => listRelayedMail(server, emails[0])).toHaveLength(1);

    server.relaySink.replyCodes.clear();

    await waitForEmptyQueue();
    const mails = emails.flatMap((email) => listRelayedMail(server, email));
    const [first, second] = await Promise.all(mails.map(({ source }) => PostalMime.parse(source)));
    expect(first?.messageId).toMatch(/@/);
    expect(second?.messageId).toBe(first?.messageId);
});
