import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { runWithLockedDrives } from "../../src/modules/drive/locks.ts";
import { addFile, addFolder, listNames, shareItem } from "../support/drive.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const { database } = server.context;

/** Stands for a long change of the drive, which lasts until the returned function is called. */
function lockDrive(driveId: string): Promise<() => void> {
    return new Promise((resolveLock, reject) => {
        const holdLock = () =>
            new Promise<void>((releaseLock) => {
                onTestFinished(() => releaseLock());
                resolveLock(releaseLock);
            });
        runWithLockedDrives(database, () => Promise.resolve([driveId]), holdLock).catch(reject);
    });
}

async function countWaitingChanges(driveId: string): Promise<number> {
    const { rows } = await sql`
        SELECT FROM pg_locks WHERE locktype = 'advisory' AND NOT granted
            AND (classid::bigint << 32 | objid::bigint) = hashtextextended(${`drive:${driveId}`}, 0)
    `.execute(database);
    return rows.length;
}

test("changes a colleague's drive during a long change", async () => {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    await lockDrive(anna.id);

    await addFolder(marek, "Rota");

    expect(await listNames(marek)).toEqual(["Rota"]);
});

test("locks the new drive of an item that moved while its change waited", async () => {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const { id } = await addFile(anna);
    await shareItem(anna, id, marek, "edit");
    const releaseAnnasDrive = await lockDrive(anna.id);
    const releaseMareksDrive = await lockDrive(marek.id);
    const renaming = Promise.resolve(
        marek.http.put(`/drive/items/${id}/name`).send({ name: "New" }),
    );
    await expect.poll(() => countWaitingChanges(anna.id)).toBe(1);

    await database
        .updateTable("driveItems")
        .set({ driveId: marek.id })
        .where("id", "=", id)
        .execute();
    releaseAnnasDrive();

    await expect.poll(() => countWaitingChanges(marek.id)).toBe(1);
    releaseMareksDrive();
    expect((await renaming).status).toBe(204);
});

test("forms no cycle when two members move folders into each other's drive", async () => {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const [annasId, mareksId] = [await addFolder(anna), await addFolder(marek)];
    await shareItem(anna, annasId, marek, "edit");
    await shareItem(marek, mareksId, anna, "edit");

    const responses = await Promise.all([
        anna.http.put(`/drive/items/${annasId}/parent`).send({ parentId: mareksId }),
        marek.http.put(`/drive/items/${mareksId}/parent`).send({ parentId: annasId }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});
