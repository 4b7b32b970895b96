import type { ClientErrorCode, RoomState } from "../api";
import type { RemoteStream } from "./media/subscriber";

export type CallPhase =
    | "connecting"
    /** A guest awaits admission. */
    | "waiting"
    | "connected"
    | "reconnecting"
    /** The media server is unreachable. The participant keeps the slot and can retry. */
    | "failed"
    | "closed";

export interface CallState {
    /** Why the call closed for this participant. Null after `leave`. */
    closeCode: ClientErrorCode | null;
    isHandRaised: boolean;
    isLinkPoor: boolean;
    phase: CallPhase;
    /** Everyone who has spoken, the latest first. */
    recentSpeakerIds: string[];
    room: RoomState | null;
    speakingIds: string[];
    streams: RemoteStream[];
}

export const INITIAL_CALL_STATE: CallState = {
    closeCode: null,
    isHandRaised: false,
    isLinkPoor: false,
    phase: "connecting",
    recentSpeakerIds: [],
    room: null,
    speakingIds: [],
    streams: [],
};

export function isViewerHost({ participants, self }: RoomState): boolean {
    return participants.some(({ id, isHost }) => isHost && id === self.participantId);
}
