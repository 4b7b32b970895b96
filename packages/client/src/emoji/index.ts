export {
    type Emoji,
    EMOJI_CATEGORIES,
    type EmojiCategory,
    listEmoji,
    searchEmoji,
} from "./catalog";
export { emojiMigrations, useRecentEmoji } from "./use-recent-emoji";
