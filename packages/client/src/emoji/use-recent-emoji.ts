import type { Emoji } from "./catalog";

import { useLocalQuery, useSession } from "../session";

/** Fills the list until the member's own choices displace them. */
const DEFAULT_CHARACTERS =
    "👍 ❤️ ✅ 👀 🙏 🎉 👏 😀 😂 😊 😉 😅 🤔 😮 😢 🙌 💪 🤝 👋 👌 👎 🔥 💡 🚀 ☕ ⚠️ ❓ ❌".split(
        " ",
    );

interface RecentEmoji {
    recentEmoji: Emoji[];
    recordEmoji: (character: string) => void;
}

/** The entries of `catalog` that were last picked on this device, newest first. */
export function useRecentEmoji(catalog: readonly Emoji[]): RecentEmoji {
    const { database, platform } = useSession();
    const { data: rows = [] } = useLocalQuery({
        queryKey: ["recentEmoji"],
        tables: ["recentEmoji"],
        query: () =>
            database
                .selectFrom("recentEmoji")
                .select("character")
                .orderBy("usedAt", "desc")
                .execute(),
    });
    const characters = new Set([...rows.map((row) => row.character), ...DEFAULT_CHARACTERS]);

    return {
        recentEmoji: [...characters]
            .slice(0, DEFAULT_CHARACTERS.length)
            .flatMap((character) => catalog.find((emoji) => emoji.character === character) ?? []),
        recordEmoji(character) {
            database
                .replaceInto("recentEmoji")
                .values({ character, usedAt: Date.now() })
                .execute()
                .catch((error: unknown) =>
                    platform.logger.warn("Writing recent_emoji failed", error),
                );
        },
    };
}
