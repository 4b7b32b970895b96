import type { Member } from "../api";
import type { Database, Migration } from "../database";

declare module "../database/tables" {
    interface LocalTables {
        members: Member;
    }
}

export const memberMigrations: Migration[] = [
    {
        name: "members-0001-directory",
        statements: [
            `create table members (
                id text primary key,
                email text not null,
                display_name text not null,
                role text not null,
                status text not null,
                photo_file_id text,
                photo_size_bytes integer,
                directory_version integer not null
            )`,
        ],
    },
];

export function loadMembers(database: Database): Promise<Member[]> {
    return database.selectFrom("members").selectAll().execute();
}

export function findLastChangedMember(database: Database): Promise<Member | undefined> {
    return database
        .selectFrom("members")
        .selectAll()
        .where("directoryVersion", ">", 0)
        .orderBy("directoryVersion", "desc")
        .limit(1)
        .executeTakeFirst();
}

/** Prepares a full reload. Members that it does not replace stay as names in the history. */
export async function resetMembers(database: Database): Promise<void> {
    await database
        .updateTable("members")
        .set({ directoryVersion: 0, status: "deactivated" })
        .execute();
}

export async function saveMembers(database: Database, members: Member[]): Promise<void> {
    if (members.length === 0) return;
    // A newer server can send fields that this table has no column for.
    const rows = members.map((member) => ({
        directoryVersion: member.directoryVersion,
        displayName: member.displayName,
        email: member.email,
        id: member.id,
        photoFileId: member.photoFileId,
        photoSizeBytes: member.photoSizeBytes,
        role: member.role,
        status: member.status,
    }));
    await database.replaceInto("members").values(rows).execute();
}
