import type { ReactNode } from "react";

import { useMember, usePhotoUri } from "@kontor/client/members";
import { useSessionState } from "@kontor/client/session";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

/** The value of `AvatarPhotoContext`. */
export function renderMemberPhoto(id: string): ReactNode {
    return <MemberPhoto id={id} />;
}

/** A guest in a call has no session, and sees only initials. */
function MemberPhoto({ id }: { id: string }): ReactNode {
    return useSessionState().status === "signed-in" && <DirectoryPhoto id={id} />;
}

function DirectoryPhoto({ id }: { id: string }): ReactNode {
    const { photoFileId, photoSizeBytes } = useMember(id) ?? {};
    if (!photoFileId || !photoSizeBytes) return null;
    return <PhotoImage id={photoFileId} sizeBytes={photoSizeBytes} />;
}

function PhotoImage(photo: { id: string; sizeBytes: number }): ReactNode {
    const uri = usePhotoUri(photo);
    if (uri === null) return null;
    return (
        <View className="absolute inset-0 overflow-hidden rounded-full" testID="member-photo">
            <Image
                alt=""
                // A copy in the disk cache would survive sign-out.
                cachePolicy="memory"
                recyclingKey={photo.id}
                source={{ uri }}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
