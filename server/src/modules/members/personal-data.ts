import type { PersonalDataHandler } from "../../api/personal-data.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";

import { ApiError } from "../../api/api-error.ts";
import { createJsonEntry } from "../../api/personal-data.ts";

const PROFILE_PATH = "account/profile.json";

export function createMemberDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: {
            users: {
                archivePath: PROFILE_PATH,
                keepReason: "Audit entries reference the row, which loses its name and address.",
            },
        },
        listArchiveEntries: ({ userId }) => [
            createJsonEntry(PROFILE_PATH, () =>
                database
                    .selectFrom("users")
                    .select(["id", "displayName", "email", "role", "status", "createdAt"])
                    .where("id", "=", userId)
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
            passwordHash: null,
            role: "member",
            status: "erased",
        })
        .where("id", "=", userId)
        .where("status", "=", "deactivated")
        .returning("id")
        .executeTakeFirstOrThrow(
            () => new ApiError("member_not_deactivated", `Member ${userId} is not deactivated`),
        );
}
