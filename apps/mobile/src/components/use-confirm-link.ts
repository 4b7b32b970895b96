import { useTranslation } from "react-i18next";

import { usePlatform } from "../platform";
import { useConfirm } from "./overlays/ConfirmProvider";

/** Returns a function that shows `url` before it opens, for a link whose text can differ from it. */
export function useConfirmLink(): (url: string) => Promise<void> {
    const { t } = useTranslation();
    const { links } = usePlatform();
    const confirm = useConfirm();
    return async (url) => {
        const question = { confirmLabel: t("link.open"), message: url, title: t("link.title") };
        if (await confirm(question)) await links.openUrl(url);
    };
}
