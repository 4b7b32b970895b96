/** A body holds a mention as `<@userId>`, so that it always shows the member's current name. */
export const MENTION_PATTERN =
    /<@([\da-f]{8}-[\da-f]{4}-[1-8][\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12})>/g;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

export function listMentionedUserIds(body: string): string[] {
    return [...new Set([...body.matchAll(MENTION_PATTERN)].flatMap(([, userId]) => userId ?? []))];
}

/** Replaces each `@displayName` of `people` in `text` with its mention. The longest name wins. */
export function encodeMentions(
    text: string,
    people: readonly { id: string; displayName: string }[],
): string {
    const normalizedText = text.normalize("NFC");
    // The composer calls this on every keystroke, with up to 5,000 people.
    const sortedPeople = people
        .filter(({ displayName }) => normalizedText.includes(displayName))
        .sort((left, right) => right.displayName.length - left.displayName.length);
    return sortedPeople.reduce(
        (body, { displayName, id }) =>
            body.replaceAll(`@${displayName}`, (match, offset: number) => {
                const adjacentCharacters =
                    body.charAt(offset - 1) + body.charAt(offset + match.length);
                return WORD_CHARACTER.test(adjacentCharacters) ? match : `<@${id}>`;
            }),
        normalizedText,
    );
}

export function decodeMentions(body: string, getName: (userId: string) => string): string {
    return body.replace(MENTION_PATTERN, (_match, userId: string) => `@${getName(userId)}`);
}
