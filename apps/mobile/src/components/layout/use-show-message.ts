import type { ChatMessage } from "@kontor/client/chat";

import { useNavigation } from "@react-navigation/native";

type MessageLocation = Pick<ChatMessage, "channelId" | "id" | "parentId">;

/** Returns a function that opens a message, highlighted, in its conversation or thread. */
export function useShowMessage(): (message: MessageLocation) => void {
    const navigation = useNavigation();
    return ({ channelId, id: messageId, parentId }) => {
        if (parentId === null) navigation.navigate("Conversation", { channelId, messageId });
        else navigation.navigate("Thread", { channelId, messageId, parentId });
    };
}
