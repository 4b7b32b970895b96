import type { MessageReactions } from "../../api";

/** Returns `reactions` with the reaction of `userId` set to `isActive`. */
export function updateReactions(
    reactions: MessageReactions,
    userId: string,
    { emoji, isActive }: { emoji: string; isActive: boolean },
): MessageReactions {
    const otherUserIds = reactions[emoji]?.filter((id) => id !== userId) ?? [];
    const updatedReactions = {
        ...reactions,
        [emoji]: isActive ? [...otherUserIds, userId] : otherUserIds,
    };
    return Object.fromEntries(
        Object.entries(updatedReactions).filter(([, userIds]) => userIds.length > 0),
    );
}
