import { modalScreenOptions } from "../../components";
import { CallLinkScreen } from "./join/CallLinkScreen";
import { CallScreen } from "./join/CallScreen";
import { JoinWithLinkScreen } from "./join/JoinWithLinkScreen";
import { CallRoomScreen } from "./room/CallRoomScreen";

export { useActiveCall } from "./active/active-call-context";
export { CallProvider } from "./active/CallProvider";
export { IncomingCall } from "./active/IncomingCall";
export { CallEntries, CallEntriesProvider } from "./conversation/CallEntries";
export { ChannelCallButton, ChannelCallCard } from "./conversation/ChannelCall";
export { CallsScreen } from "./list/CallsScreen";
export { useCopyCallLink } from "./use-call-link";

export const memberCallScreens = {
    Call: { linking: "calls/:callId", options: modalScreenOptions, screen: CallScreen },
};

/** These also open without a session, for guests. */
export const publicCallScreens = {
    CallLink: { linking: "call", screen: CallLinkScreen },
    CallRoom: { options: { ...modalScreenOptions, gestureEnabled: false }, screen: CallRoomScreen },
    JoinWithLink: { screen: JoinWithLinkScreen },
};
