export { useCallActions } from "./call-actions";
export { type CallSession, openCallSession } from "./call-session";
export { isViewerHost } from "./call-state";
export { listVideoRequests, planGridLayout, type Tile } from "./grid-layout";
export { guestFormSchema, joinCallAsGuest, useCallPreview } from "./guest-access";
export { createLocalMedia, type LocalMedia } from "./local-media";
export {
    useCall,
    useIncomingCall,
    useLiveCalls,
    useRecentCalls,
    useUpcomingCalls,
} from "./use-calls";
