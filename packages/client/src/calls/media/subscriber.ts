import type { StreamAssignment } from "../../api";
import type { MediaTrack, PeerConnection, Unsubscribe } from "../../platform";
import type { RoomSocket } from "../room-socket";

import { combineSubscriptions } from "../../platform";

export interface RemoteStream extends StreamAssignment {
    track: MediaTrack;
}

interface SubscriberListener {
    onStreams: (streams: RemoteStream[]) => void;
    onError: (error: unknown) => void;
}

/** Answers the server's offers on `connection`, and reports whose stream each track carries. */
export function receiveStreams(
    socket: RoomSocket,
    connection: PeerConnection,
    { onError, onStreams }: SubscriberListener,
): Unsubscribe {
    let assignments: StreamAssignment[] = [];

    function reportStreams(): void {
        const transceivers = connection.getTransceivers();
        onStreams(
            assignments.flatMap((assignment) => {
                const track = transceivers.find(({ mid }) => mid === assignment.mid)?.receiver
                    .track;
                return track ? { ...assignment, track } : [];
            }),
        );
    }

    async function answerOffer(offerSdp: string): Promise<void> {
        await connection.setRemoteDescription({ sdp: offerSdp, type: "offer" });
        const { sdp = "" } = await connection.createAnswer();
        await connection.setLocalDescription({ sdp, type: "answer" });
        reportStreams();
        await socket.request("media:answer", { sdp });
    }

    return combineSubscriptions([
        socket.on("media:offer", ({ sdp }) => void answerOffer(sdp).catch(onError)),
        socket.on("media:assignments", (payload) => {
            assignments = payload.assignments;
            reportStreams();
        }),
    ]);
}
