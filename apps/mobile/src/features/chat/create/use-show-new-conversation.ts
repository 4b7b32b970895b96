import { CommonActions, useNavigation } from "@react-navigation/native";

/** Returns a function that replaces the creation screens, so that Back leads to the chat list. */
export function useShowNewConversation(): (channelId: string) => void {
    const navigation = useNavigation();
    return (channelId) =>
        navigation.dispatch((state) =>
            CommonActions.reset({
                ...state,
                index: 1,
                routes: [
                    ...state.routes.slice(0, 1),
                    { name: "Conversation", params: { channelId } },
                ],
            }),
        );
}
