import type { MediaTrack, PeerConnection, RtpEncoding, RtpSender } from "../../platform";
import type { RoomSocket } from "../room-socket";

/** From low to high, as the server declares to the SFU. */
const CAMERA_ENCODINGS: RtpEncoding[] = [
    { active: true, maxBitrate: 150_000, rid: "l", scaleResolutionDownBy: 4 },
    { active: true, maxBitrate: 500_000, rid: "m", scaleResolutionDownBy: 2 },
    { active: true, maxBitrate: 1_500_000, rid: "h", scaleResolutionDownBy: 1 },
];

const SCREEN_ENCODINGS: RtpEncoding[] = [{ active: true, maxBitrate: 1_500_000, maxFramerate: 10 }];

interface CameraFeed {
    audioTrack: MediaTrack | null;
    needsAllLayers: boolean;
    videoTrack: MediaTrack | null;
}

/**
 * Negotiates audio and video at once, so that turning either on later needs no renegotiation.
 * Returns the function that changes the feed.
 */
export async function publishCamera(
    socket: Pick<RoomSocket, "request">,
    connection: PeerConnection,
): Promise<(feed: CameraFeed) => Promise<void>> {
    const audio = connection.addTransceiver("audio", { direction: "sendonly" });
    const video = connection.addTransceiver("video", {
        direction: "sendonly",
        sendEncodings: CAMERA_ENCODINGS,
    });
    await negotiateFeed(socket, connection, "camera");

    let current: Partial<CameraFeed> = {};
    return async (feed) => {
        if (feed.needsAllLayers !== current.needsAllLayers) {
            await configureLayers(video.sender, feed.needsAllLayers);
        }
        if (feed.audioTrack !== current.audioTrack)
            await audio.sender.replaceTrack(feed.audioTrack);
        if (feed.videoTrack !== current.videoTrack)
            await video.sender.replaceTrack(feed.videoTrack);
        current = feed;
    };
}

export async function publishScreen(
    socket: Pick<RoomSocket, "request">,
    connection: PeerConnection,
    track: MediaTrack,
): Promise<RtpSender> {
    const { sender } = connection.addTransceiver("video", {
        direction: "sendonly",
        sendEncodings: SCREEN_ENCODINGS,
    });
    await sender.replaceTrack(track);
    await negotiateFeed(socket, connection, "screen");
    await configureLayers(sender, true);
    return sender;
}

async function negotiateFeed(
    socket: Pick<RoomSocket, "request">,
    connection: PeerConnection,
    source: "camera" | "screen",
): Promise<void> {
    // The SFU learns this device's address from its connectivity checks, so no candidate is sent.
    const { sdp = "" } = await connection.createOffer();
    await connection.setLocalDescription({ sdp, type: "offer" });
    const answer = await socket.request("media:publish", { sdp, source });
    await connection.setRemoteDescription({ sdp: answer.sdp, type: "answer" });
}

function configureLayers(sender: RtpSender, needsAllLayers: boolean): Promise<void> {
    const parameters = sender.getParameters();
    // The layers provide the lower resolutions, so an overloaded encoder drops frames instead.
    parameters.degradationPreference = "maintain-resolution";
    for (const [layer, encoding] of parameters.encodings.entries()) {
        encoding.active = needsAllLayers || layer === 0;
    }
    return sender.setParameters(parameters);
}
