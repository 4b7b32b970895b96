import type { TestMember } from "../support/members.ts";

import { sql } from "kysely";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { seedDatabase } from "../../dev/seed/index.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { uploadFile } from "../support/files.ts";
import { eraseMember, exportData } from "../support/gdpr.ts";
import { addDevice } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

/** Finds the references that have no foreign key, such as arrays. */
const MEMBER_COLUMN_PATTERN = "(user|member|owner|actor|sender|creator|author|_by)_ids?$";

const PUSH_TOKEN = "push-token-of-anna";

const server = await startTestServer();
const { database, personalDataHandlers } = server.context;
await seedDatabase(server.context);
const anna = await addDevice(server, {
    ...(await database
        .selectFrom("users")
        .selectAll()
        .where("email", "like", "anna.%")
        .executeTakeFirstOrThrow()),
    password: "",
});
await database
    .insertInto("ssoIdentities")
    .values({
        issuer: "https://login.example",
        orgId: anna.orgId,
        subject: anna.email,
        userId: anna.id,
    })
    .execute();
await anna.http
    .put("/me/photo")
    .send({ photo: await uploadFile(anna, "portrait") })
    .expect(204);
await anna.http
    .put("/me/push-registration")
    .send({ kinds: ["call"], token: PUSH_TOKEN })
    .expect(204);

const registeredTables = personalDataHandlers
    .flatMap((handler) => Object.entries(handler.tables))
    .map(([name, coverage]) => ({
        ...coverage,
        name: name.replace(/[A-Z]/g, "_$&").toLowerCase(),
    }));

test("registers each table that references a member for export and erasure", async () => {
    expect(await listUnregisteredTables(), "Add each to its module's personalData.tables").toEqual(
        [],
    );
});

test.each(["reader uuid REFERENCES users", "phone uuid REFERENCES devices", "user_ids uuid[]"])(
    "detects a new table with the column %s",
    async (column) => {
        await sql`CREATE TABLE bookmarks (${sql.raw(column)})`.execute(database);
        onTestFinished(() => database.schema.dropTable("bookmarks").execute());

        expect(await listUnregisteredTables()).toContain("bookmarks");
    },
);

test("exports content at each registered archivePath", async () => {
    const { readText } = await exportData(anna);

    const emptyTables = registeredTables.filter(
        (table) => "archivePath" in table && ["", "[]"].includes(readText(table.archivePath)),
    );
    expect(emptyTables).toEqual([]);
});

test("exports the profile photo", async () => {
    const { readText } = await exportData(anna);

    expect(readText("account/photo.jpg")).toBe("portrait");
});

describe("after the erasure of a member who used every tool", () => {
    let admin: TestMember;

    beforeAll(async () => {
        admin = await eraseMember(server, anna);
    });

    test("only tables with a keepReason hold their id", async () => {
        const keptNames = registeredTables.flatMap(({ keepReason, name }) =>
            keepReason ? name : [],
        );

        const tableNames = await listTablesContaining(anna.id);

        expect(tableNames.filter((name) => !keptNames.includes(name))).toEqual([]);
    });

    test("a dump has none of their name, address and push token", async () => {
        expect(await findTextsInDump(server, [anna.displayName, anna.email, PUSH_TOKEN])).toEqual(
            [],
        );
    });

    test("the audit chain verifies", async () => {
        const { body } = await admin.http.get("/audit/verification");

        expect(body).toMatchObject({ fault: null });
    });
});

async function listUnregisteredTables(): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        SELECT conrelid::regclass::text AS name FROM pg_constraint
        WHERE confrelid IN ('users'::regclass, 'devices'::regclass)
        UNION
        SELECT table_name FROM information_schema.columns
        JOIN information_schema.tables USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
            AND column_name ~ ${MEMBER_COLUMN_PATTERN}
    `.execute(database);
    return rows
        .map(({ name }) => name)
        .filter((name) => !registeredTables.some((table) => table.name === name));
}

async function listTablesContaining(text: string): Promise<string[]> {
    const tableNames = [];
    for (const { isView, name, schema } of await database.introspection.getTables()) {
        if (schema === "public" && !isView) {
            const { rows } =
                await sql`SELECT FROM ${sql.table(name)} AS record WHERE strpos(record::text, ${text}) > 0`.execute(
                    database,
                );
            tableNames.push(...(rows.length > 0 ? [name] : []));
        }
    }
    return tableNames;
}
