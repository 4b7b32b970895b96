import { useTranslation } from "react-i18next";

import { useMemberNames } from "../use-member-names";

const MAX_LISTED_NAME_COUNT = 3;

/** Returns a function that gives the `names` and `count` of a sentence about several members. */
export function useNameList(): (userIds: string[]) => { count: number; names: string } {
    const { t } = useTranslation("encryption");
    const getName = useMemberNames();
    return (userIds) => {
        const count = userIds.length;
        const names = userIds.slice(0, MAX_LISTED_NAME_COUNT).map(getName);
        if (count > names.length) names.push(t("names.others", { count: count - names.length }));
        const last = names.pop() ?? "";
        return {
            count,
            names: names.length > 0 ? t("names.pair", { first: names.join(", "), last }) : last,
        };
    };
}
