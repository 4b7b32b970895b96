import { useErasedMemberName } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

/** Keeps the name of erased members in the app's language. */
export function ErasedMemberName(): null {
    const { t } = useTranslation("people");
    useErasedMemberName(t("erasedName"));
    return null;
}
