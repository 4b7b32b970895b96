import type { Caller } from "../../api/caller.ts";

/** A member manages their own devices, and an admin those of the whole org. */
export function canManageDevices(
    caller: Caller,
    owner: { orgId: string; userId: string },
): boolean {
    return (
        owner.orgId === caller.orgId && (owner.userId === caller.userId || caller.role === "admin")
    );
}
