import { type ChatMessage, useMessageActions } from "@kontor/client/chat";

import { useToast } from "../../../components";
import { usePlatform } from "../../../platform";

export function hasOwnReaction(message: ChatMessage, emoji: string): boolean {
    return message.reactions.some((reaction) => reaction.emoji === emoji && reaction.isOwn);
}

export function useToggleReaction(message: ChatMessage): (emoji: string) => void {
    const { haptics } = usePlatform();
    const { showError } = useToast();
    const { setReaction } = useMessageActions();

    return (emoji) => {
        haptics.play("selection");
        setReaction(message, emoji, !hasOwnReaction(message, emoji)).catch(showError);
    };
}
