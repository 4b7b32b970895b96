import type { DeviceFile } from "@kontor/client/platform";

import { useMember, useSetProfilePhoto } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionSheet, Button, Skeleton } from "../../components";
import { usePlatform } from "../../platform";
import { useCameraDeniedToast } from "../files";
import { MemberAvatar } from "../people";

/** A change is saved at once, independently of the form around it. */
export function PhotoEditor(): ReactNode {
    const { t } = useTranslation(["settings", "files"]);
    const { filePicker } = usePlatform();
    const { userId } = useSession();
    const hasPhoto = Boolean(useMember(userId)?.photoFileId);
    const setPhoto = useSetProfilePhoto();
    const showCameraDenied = useCameraDeniedToast();
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    async function savePhoto(images: "denied" | DeviceFile[]): Promise<void> {
        if (images === "denied") showCameraDenied();
        else if (images[0]) await setPhoto.mutateAsync(images[0]);
    }

    return (
        <View className="items-center gap-1 pt-2">
            <MemberAvatar id={userId} size={104} />
            <Button
                isLoading={setPhoto.isPending}
                label={t(hasPhoto ? "photo.change" : "photo.add")}
                onPress={() => setIsMenuOpen(true)}
                variant="text"
            />
            <ActionSheet
                actions={[
                    {
                        icon: "images-outline",
                        label: t("photo.choose"),
                        onPress: async () => savePhoto(await filePicker.pickSquarePhoto("library")),
                    },
                    {
                        icon: "camera-outline",
                        label: t("files:source.camera"),
                        onPress: async () => savePhoto(await filePicker.pickSquarePhoto("camera")),
                    },
                    hasPhoto && {
                        icon: "trash-outline",
                        isDestructive: true,
                        label: t("photo.remove"),
                        onPress: () => setPhoto.mutateAsync(null),
                    },
                ]}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                title={t("photo.title")}
            />
        </View>
    );
}

export function PhotoEditorSkeleton(): ReactNode {
    return (
        <View className="items-center gap-5 pb-5 pt-6">
            <Skeleton className="h-[104px] w-[104px] rounded-full" />
            <Skeleton className="h-3 w-24" />
        </View>
    );
}
