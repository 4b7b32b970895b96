import type { UseMutationResult } from "@tanstack/react-query";

import type { FileInfo } from "../api";
import type { DeviceFile } from "../platform";
import type { Session } from "../session";

import { useMutation } from "@tanstack/react-query";

import { useLocalFile } from "../files";
import { useSession } from "../session";

const MAX_PROFILE_PHOTO_EDGE = 512;
const PHOTO_DESCRIPTION = { mimeType: "image/jpeg", name: "photo.jpg" };

/** Returns null until the device has a copy of the photo. */
export function usePhotoUri(photo: Pick<FileInfo, "id" | "sizeBytes">): string | null {
    return useLocalFile({ ...PHOTO_DESCRIPTION, ...photo }).uri;
}

/** Takes a picked image, or null to remove the photo. */
export function useSetProfilePhoto(): UseMutationResult<void, Error, DeviceFile | null> {
    const session = useSession();
    return useMutation({
        async mutationFn(image) {
            await session.api.setProfilePhoto({
                photo: image && (await uploadPhoto(session, image)),
            });
            await session.services.members.syncMembers();
        },
    });
}

async function uploadPhoto({ platform, services }: Session, image: DeviceFile): Promise<FileInfo> {
    const { uri } = await platform.imageEncoder.encodeImage(image.uri, {
        format: "jpeg",
        maxEdge: MAX_PROFILE_PHOTO_EDGE,
    });
    const file = await services.files.importFile({ ...PHOTO_DESCRIPTION, uri });
    await services.files.uploadFiles([file]);
    return file;
}
