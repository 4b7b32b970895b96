import { useTranslation } from "react-i18next";

import { usePlatform } from "../platform";
import { useToast } from "./overlays/ToastProvider";

/** Returns a function that writes `text` to the clipboard and shows `confirmation` as a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
    const { t } = useTranslation();
    const { clipboard, haptics } = usePlatform();
    const { showToast } = useToast();
    return async (text, confirmation = t("copied")) => {
        await clipboard.writeText(text);
        haptics.play("success");
        showToast(confirmation);
    };
}
