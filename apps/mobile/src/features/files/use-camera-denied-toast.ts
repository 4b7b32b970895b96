import { useTranslation } from "react-i18next";

import { useToast } from "../../components";
import { usePlatform } from "../../platform";

export function useCameraDeniedToast(): () => void {
    const { t } = useTranslation("files");
    const { links } = usePlatform();
    const { showToast } = useToast();
    return () =>
        showToast(t("cameraDenied"), {
            label: t("openSettings"),
            onPress: () => links.openSettings(),
        });
}
