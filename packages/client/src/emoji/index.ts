export {
    type Emoji,
    EMOJI_CATEGORIES,
    type EmojiCategory,
    parseEmojiCatalog,
    searchEmoji,
} from "./catalog";
export { emojiMigrations } from "./tables";
export { useRecentEmoji } from "./use-recent-emoji";
