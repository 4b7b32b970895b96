import { modalScreenOptions } from "../../components";
import { ConversationScreen } from "./conversation/ConversationScreen";
import { ThreadScreen } from "./conversation/ThreadScreen";
import { NewChannelScreen } from "./create/NewChannelScreen";
import { NewConversationScreen } from "./create/NewConversationScreen";
import { AddChannelMembersScreen } from "./details/AddChannelMembersScreen";
import { ChannelDetailsScreen } from "./details/ChannelDetailsScreen";
import { PinnedMessagesScreen } from "./details/PinnedMessagesScreen";
import { RenameChannelScreen } from "./details/RenameChannelScreen";
import { ChannelDevicesScreen } from "./encryption/ChannelDevicesScreen";
import { ChannelSearchScreen } from "./search/ChannelSearchScreen";

export { ChatListScreen } from "./list/ChatListScreen";
export { MessageResultRow } from "./search/MessageResultRow";
export { NoDeviceResults } from "./search/NoDeviceResults";
export { PersonResultRow } from "./search/PersonResultRow";
export { SearchConsentBanner } from "./search/SearchConsentBanner";

export const chatScreens = {
    AddChannelMembers: {
        linking: "channels/:channelId/add-members",
        options: modalScreenOptions,
        screen: AddChannelMembersScreen,
    },
    ChannelDetails: { linking: "channels/:channelId/details", screen: ChannelDetailsScreen },
    ChannelDevices: { linking: "channels/:channelId/devices", screen: ChannelDevicesScreen },
    ChannelSearch: { linking: "channels/:channelId/search", screen: ChannelSearchScreen },
    Conversation: { linking: "channels/:channelId", screen: ConversationScreen },
    NewChannel: { linking: "new-channel", options: modalScreenOptions, screen: NewChannelScreen },
    NewConversation: {
        linking: "new-conversation",
        options: modalScreenOptions,
        screen: NewConversationScreen,
    },
    PinnedMessages: { linking: "channels/:channelId/pins", screen: PinnedMessagesScreen },
    RenameChannel: {
        linking: "channels/:channelId/rename",
        options: modalScreenOptions,
        screen: RenameChannelScreen,
    },
    Thread: { linking: "channels/:channelId/threads/:parentId", screen: ThreadScreen },
};
