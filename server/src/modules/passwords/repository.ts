import type { Database, Transaction } from "../../database/database.ts";
import type { UserStatus } from "../../database/schema.generated.ts";

interface Credentials {
    id: string;
    orgId: string;
    passwordHash: string | null;
    status: UserStatus;
}

export function findCredentials(
    database: Database,
    email: string,
): Promise<Credentials | undefined> {
    return database
        .selectFrom("users")
        .select(["id", "orgId", "passwordHash", "status"])
        .where("email", "=", email)
        .executeTakeFirst();
}

/** Also invalidates the member's reset code. */
export async function storePasswordHash(
    transaction: Transaction,
    userId: string,
    passwordHash: string,
): Promise<void> {
    await transaction.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    await deleteResetCode(transaction, userId);
}

export async function deleteResetCode(transaction: Transaction, userId: string): Promise<void> {
    await transaction.deleteFrom("passwordResetCodes").where("userId", "=", userId).execute();
}
