import type { DatabaseHandle, Migration } from "../src/database";

import { createFakePlatform } from "@kontor/testing/fake-platform";
import { onTestFinished } from "vitest";

import { openDatabase } from "../src/database";

/** Opens a new database, which is erased when the test ends. */
export async function openTestDatabase(migrations: Migration[]): Promise<DatabaseHandle> {
    const { localDatabase } = createFakePlatform();
    const handle = await openDatabase(localDatabase, migrations);
    onTestFinished(async () => {
        await handle.close();
        await localDatabase.erase();
    });
    return handle;
}
