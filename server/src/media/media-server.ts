/** `camera` carries the participant's microphone too. */
export type FeedSource = "camera" | "screen";

export interface StreamIdentity {
    participantId: string;
    source: "microphone" | FeedSource;
}

export interface StreamRequest extends StreamIdentity {
    /** The simulcast layer of a camera, from 0 (180p) to 2 (720p). */
    layer: number;
}

/** States which stream arrives on the media section `mid` of the subscriber connection. */
export interface StreamAssignment extends StreamIdentity {
    mid: string;
}

export interface MediaRoom {
    instanceId: string;
    roomName: string;
}

export interface MediaListener {
    /** The first offer follows the publication of the camera, and each later one an answer. */
    onOffer: (sdp: string) => void;
    onAssignments: (assignments: StreamAssignment[]) => void;
    onSpeaking: (participantId: string, isSpeaking: boolean) => void;
    /** The participant's downlink loses packets. */
    onSlowLink: () => void;
    /** The media server ended the session. */
    onClosed: () => void;
}

/** One participant's peer connections: one for each published feed, and one that subscribes. */
export interface MediaSession {
    /** Returns the SDP answer. */
    publishFeed: (source: FeedSource, offerSdp: string) => Promise<string>;
    unpublishFeed: (source: FeedSource) => void;
    /** Replaces the set of streams to forward. A stream starts when its feed is published. */
    subscribe: (requests: StreamRequest[]) => void;
    answer: (sdp: string) => Promise<void>;
    close: () => void;
}

/** An SFU. Its functions reject with `media_unavailable` when the instance cannot be reached. */
export interface MediaServer {
    instanceIds: string[];
    /** Creates the room if it does not exist. */
    connect: (
        room: MediaRoom,
        participantId: string,
        listener: MediaListener,
    ) => Promise<MediaSession>;
    destroyRoom: (room: MediaRoom) => Promise<void>;
    close: () => void;
}
