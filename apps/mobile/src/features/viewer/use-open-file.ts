import type { FileInfo } from "@kontor/client/api";

import { useSession } from "@kontor/client/session";

import { useToast } from "../../components";
import { usePlatform } from "../../platform";

export function useOpenFile(): (target: {
    file: FileInfo;
    ownerId?: string;
    shareableItemId?: string;
}) => void {
    const { files } = useSession().services;
    const { fileOpener } = usePlatform();
    const { showError } = useToast();
    return ({ file }) => {
        files
            .downloadFile(file)
            .then((uri) => fileOpener.openWith({ ...file, uri }))
            .catch(showError);
    };
}
