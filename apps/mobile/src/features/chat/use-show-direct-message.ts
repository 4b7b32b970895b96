import { useOpenDirectMessage } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";

/** Returns a function that shows the DM with `userId`, which it creates if there is none. */
export function useShowDirectMessage(): (userId: string) => Promise<void> {
    const navigation = useNavigation();
    const openDirectMessage = useOpenDirectMessage();
    return async (userId) => {
        const channelId = await openDirectMessage.mutateAsync(userId);
        navigation.navigate("Conversation", { channelId });
    };
}
