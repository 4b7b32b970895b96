import type { FileInfo } from "@kontor/client/api";

import { useIsOnline, useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { useToast } from "../../components";

/** Returns a function that adds a stored file, such as an attachment, to My files. */
export function useSaveToDrive(): (file: FileInfo) => Promise<void> {
    const { t } = useTranslation("drive");
    const { drive } = useSession().services;
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    return async (file) => {
        await drive.uploadFiles([file], null);
        showToast(t(isOnline ? "toast.saved" : "toast.savedLater"));
    };
}
