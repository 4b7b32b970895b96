import type { Action, Screen, Step } from "../screen";

import { waitForText } from "../actions";
import { hostCallWithWaitingGuest, JOIN_STEPS } from "../call-actions";

const JOIN_LIVE_CALL_STEPS: Step[] = [["button", "calls:join$"], ...JOIN_STEPS];

const breakMediaConnections: Action = ({ page }) =>
    page.evaluate(() => {
        RTCPeerConnection.prototype.setLocalDescription = () => Promise.reject(new Error("Failed"));
    });

const rooms: Omit<Screen, "path">[] = [
    {
        name: "calls-room",
        steps: JOIN_LIVE_CALL_STEPS,
        emptySteps: [["button", "calls:start"], ...JOIN_STEPS, waitForText("calls:notices.alone")],
        states: ["filled", "offline"],
    },
    {
        name: "calls-participants",
        steps: [...JOIN_LIVE_CALL_STEPS, ["button", "calls:participants.title"]],
    },
    { name: "calls-participant", steps: [...JOIN_LIVE_CALL_STEPS, ["button", "Jonas Visser"]] },
    {
        name: "calls-sharing",
        steps: [
            ...JOIN_LIVE_CALL_STEPS,
            ["button", "calls:screen.start"],
            waitForText("calls:screen.sharing"),
        ],
    },
    { name: "calls-minimised", steps: [...JOIN_LIVE_CALL_STEPS, ["button", "common:minimise"]] },
    { name: "calls-waiting-guest", steps: [hostCallWithWaitingGuest] },
    {
        name: "calls-admission",
        steps: [hostCallWithWaitingGuest, ["button", "calls:lobby.review"]],
    },
    {
        name: "calls-options",
        steps: [hostCallWithWaitingGuest, ["button", "calls:controls.options"]],
    },
    {
        name: "calls-link-copied",
        steps: [["button", "calls:start"], ...JOIN_STEPS, ["button", "calls:link.copyShort"]],
        // The toast would outlast the screen.
        isIsolated: true,
    },
    {
        name: "calls-replace-link",
        steps: [
            hostCallWithWaitingGuest,
            ["button", "calls:controls.options"],
            ["button", "calls:link.replace"],
        ],
    },
    {
        name: "calls-media-error",
        steps: [
            breakMediaConnections,
            ...JOIN_LIVE_CALL_STEPS,
            waitForText("errors:media_unavailable"),
        ],
        isIsolated: true,
    },
];

export const callRoomScreens: Screen[] = rooms.map((room) => ({
    ...room,
    path: "/calls",
    cleanupSteps: [["button", "calls:controls.leave"]],
}));
