/** One to three emoji, each a flag or a sequence of pictographs with modifiers and joiners. */
const EMOJI_ONLY_PATTERN =
    /^(?:(?:\p{Regional_Indicator}{2}|(?:\p{Emoji_Presentation}|\p{Emoji}\uFE0F)\p{Emoji_Modifier}?(?:\u200D\p{Emoji}\uFE0F?)*) ?){1,3}$/u;

export function isEmojiOnly(body: string): boolean {
    return EMOJI_ONLY_PATTERN.test(body);
}
