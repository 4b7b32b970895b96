import type { Caller } from "../api/caller.ts";

/** The kinds of record that reference stored files. */
export type ReferrerType = "drive_item" | "export" | "mail" | "message" | "profile_photo";

/** A member may read a file when they may read one record that references it. */
export interface FileAccessPolicy {
    referrerType: ReferrerType;
    /** Returns one of `referrerIds` that `caller` may read. All belong to the caller's org. */
    findReadableReferrer: (caller: Caller, referrerIds: string[]) => Promise<string | undefined>;
    /** Runs before the content is sent to `caller`, or attached by them to another record. */
    recordRead?: (caller: Caller, referrerId: string, uploaderId: string | null) => Promise<void>;
}
