import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { FileAccessPolicy } from "../../hooks/file-access.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { ProfilePhoto } from "./schemas.ts";

import { HOUR_MS } from "../../clock.ts";
import { authorizeFiles, setFileReferences } from "../files/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { announceDirectoryChange, updateMember } from "./directory.ts";

// Each change makes every connected device of the org send a request.
const PHOTO_CHANGE_LIMIT: RateLimit = { name: "member-photo", maxCount: 20, windowMs: HOUR_MS };

/** Every member of the org may read a profile photo. */
export const photoAccessPolicy: FileAccessPolicy = {
    referrerType: "profile_photo",
    findReadableReferrer: (_caller, userIds) => Promise.resolve(userIds[0]),
};

export async function setProfilePhoto(
    context: ServerContext,
    caller: Caller,
    photo: ProfilePhoto | null,
): Promise<void> {
    const { orgId, userId } = caller;
    await enforceRateLimit(context, PHOTO_CHANGE_LIMIT, userId);
    await authorizeFiles(context, caller, photo ? [photo] : []);
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        await updateMember(transaction, userId, {
            photoFileId: photo?.id ?? null,
            photoSizeBytes: photo?.sizeBytes ?? null,
        });
        const referrer = { id: userId, orgId, type: "profile_photo" } as const;
        await setFileReferences(transaction, referrer, photo ? [photo.id] : []);
    });
    announceDirectoryChange(context, orgId);
}
