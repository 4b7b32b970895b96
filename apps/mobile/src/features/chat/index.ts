export { ChatListScreen } from "./ChatListScreen";

export const chatScreens = {};

export function useChatBadgeCount(): number {
    return 0;
}
