import type { TestClient } from "@kontor/testing/test-client";

import { sql } from "kysely";

/** Writes a value by which a test recognises that the local database was kept. */
export async function writeMarker({ session }: TestClient): Promise<void> {
    await sql`pragma user_version = 1`.execute(session.database);
}

/** Stops the client and reads its database file. */
export async function hasMarker({ client, platform }: TestClient): Promise<boolean> {
    await client.stop();
    const connection = await platform.localDatabase.open();
    const { rows } = await connection.execute<{ user_version: number }>("pragma user_version", []);
    await connection.close();
    return rows[0]?.user_version === 1;
}
