import type { ServerContext } from "../../context.ts";
import type { DataSubject, Erasure, PersonalDataHandler } from "../../hooks/personal-data.ts";
import type { Task } from "./schemas.ts";

import { sql } from "kysely";

import { createJsonEntry } from "../../hooks/personal-data.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { listChannelIds } from "../chat/index.ts";
import { removeRecords } from "../search/index.ts";
import { loadTasks } from "./repository.ts";
import { indexTasks } from "./search.ts";

const TASKS_PATH = "tasks/tasks.json";

export function createTaskDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: { tasks: { archivePath: TASKS_PATH } },
        listArchiveEntries: (subject) => [
            createJsonEntry(TASKS_PATH, () => loadOwnTasks(context, subject)),
        ],
        eraseData: (erasure) => transferTasks(context, erasure),
    };
}

/** Omits the tasks of channels that the member has left, since others can have edited them. */
async function loadOwnTasks(
    { database, keyRing }: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<Task[]> {
    const scopeIds = [orgId, ...(await listChannelIds(database, userId))];
    const rows = await database
        .selectFrom("tasks")
        .select("id")
        .where(matchOwnTasks({ orgId, userId }))
        .where("scopeId", "=", sql<string>`any(${scopeIds})`)
        .execute();
    const taskIds = rows.map(({ id }) => id);
    return loadTasks(database, { cipher: await keyRing.getRecordCipher(orgId), orgId }, taskIds);
}

/** Deletes the tasks that nobody else sees. A task outside the heir's channels loses its assignee. */
async function transferTasks(
    { database, keyRing, realtime }: ServerContext,
    erasure: Erasure,
): Promise<void> {
    const { heirId, orgId, userId } = erasure;
    const org = { cipher: await keyRing.getRecordCipher(orgId), orgId };
    await database.transaction().execute(async (transaction) => {
        const deletedRows = await transaction
            .deleteFrom("tasks")
            .where(matchOwnTasks(erasure))
            .where("channelId", "is not", null)
            .where((builder) =>
                builder.not(
                    builder.exists(
                        builder
                            .selectFrom("channelMembers")
                            .whereRef("channelId", "=", "tasks.channelId")
                            .where("userId", "<>", userId),
                    ),
                ),
            )
            .returning("id")
            .execute();
        const deletedIds = deletedRows.map(({ id }) => id);
        await removeRecords(transaction, { orgId, recordType: "task" }, deletedIds);

        const heirScopeIds = [orgId, ...(await listChannelIds(transaction, heirId))];
        const reassignedRows = await transaction
            .updateTable("tasks")
            .set({
                assigneeId: sql`CASE WHEN scope_id = ANY (${heirScopeIds}) THEN ${heirId}::uuid END`,
            })
            .where("assigneeId", "=", userId)
            .returning("id")
            .execute();
        const reassignedIds = reassignedRows.map(({ id }) => id);
        await indexTasks(transaction, org, await loadTasks(transaction, org, reassignedIds));
        await transaction
            .updateTable("tasks")
            .set({ creatorId: heirId })
            .where((where) => where.and({ creatorId: userId, orgId }))
            .execute();
    });
    realtime.invalidateResource(getOrgRoom(orgId), "tasks");
}

function matchOwnTasks({ orgId, userId }: DataSubject) {
    return sql<boolean>`org_id = ${orgId} AND ${userId} IN (creator_id, assignee_id)`;
}
