import { type Emoji, parseEmojiCatalog } from "@kontor/client/emoji";
import { useLocalQuery } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { languages } from "../../../i18n";
import { usePlatform } from "../../../platform";

export function useEmojiCatalog(): ReturnType<typeof useLocalQuery<Emoji[]>> {
    const { readTextAsset } = usePlatform();
    const { i18n } = useTranslation();
    const language = languages.find(({ code }) => code === i18n.resolvedLanguage)?.code ?? "en";
    return useLocalQuery({
        queryKey: ["emojiCatalog", language],
        tables: [],
        query: async () => parseEmojiCatalog(await readTextAsset(`emoji-${language}`)),
    });
}
