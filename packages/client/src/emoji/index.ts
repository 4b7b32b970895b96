export {
    type Emoji,
    EMOJI_CATEGORIES,
    type EmojiCategory,
    parseEmojiCatalog,
    searchEmoji,
} from "./catalog";
export { emojiMigrations, useRecentEmoji } from "./use-recent-emoji";
