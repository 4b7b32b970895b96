import type { Readable } from "node:stream";

import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { DataSubject, PersonalDataHandler } from "../../hooks/personal-data.ts";

import { ApiError } from "../../api/api-error.ts";
import { createJsonEntry } from "../../hooks/personal-data.ts";
import { openFile, removeFileReferences } from "../files/index.ts";

const PROFILE_PATH = "account/profile.json";

export function createMemberDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: {
            users: {
                archivePath: PROFILE_PATH,
                keepReason: "Audit entries reference the row, which loses its name and address.",
            },
        },
        listArchiveEntries: (subject) => [
            {
                pathSegments: ["account", "photo.jpg"],
                openContent: () => openPhoto(context, subject),
            },
            createJsonEntry(PROFILE_PATH, () =>
                context.database
                    .selectFrom("users")
                    .select([
                        "id",
                        "displayName",
                        "email",
                        "role",
                        "status",
                        "language",
                        "createdAt",
                    ])
                    .where("id", "=", subject.userId)
                    .executeTakeFirstOrThrow(),
            ),
        ],
    };
}

/** Frees the member's address for a new invitation. */
export async function anonymizeMember(transaction: Transaction, userId: string): Promise<void> {
    await transaction
        .updateTable("users")
        .set({
            displayName: "Former member",
            email: `${userId}@erased.invalid`,
            language: "en",
            passwordHash: null,
            photoFileId: null,
            photoSizeBytes: null,
            role: "member",
            status: "erased",
        })
        .where("id", "=", userId)
        .where("status", "=", "deactivated")
        .returning("id")
        .executeTakeFirstOrThrow(
            () => new ApiError("member_not_deactivated", `Member ${userId} is not deactivated`),
        );
    await removeFileReferences(transaction, "profile_photo", [userId]);
}

async function openPhoto(
    context: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<Readable | null> {
    const { photoFileId } = await context.database
        .selectFrom("users")
        .select("photoFileId")
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    return photoFileId === null ? null : openFile(context, orgId, photoFileId);
}
