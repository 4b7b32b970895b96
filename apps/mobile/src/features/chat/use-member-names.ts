import { useMembersById } from "@kontor/client/members";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function that maps a user id to its display name, or to a neutral label. */
export function useMemberNames(): (userId: string) => string {
    const { t } = useTranslation("chat");
    const membersById = useMembersById();
    return useCallback(
        (userId) => membersById.get(userId)?.displayName ?? t("unknownMember"),
        [membersById, t],
    );
}
