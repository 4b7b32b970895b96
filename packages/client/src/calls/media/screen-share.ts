import type { IceServer } from "../../api";
import type { MediaTrack, PeerConnection, RtpSender } from "../../platform";
import type { RoomSocket } from "../room-socket";

import { z } from "zod";

import { publishScreen } from "./publisher";

const FIRST_SCREEN_FRAME_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 200;

const encodedFramesSchema = z.object({ framesEncoded: z.number().positive() });

interface ScreenShareOptions {
    createPeerConnection: (iceServers: IceServer[]) => PeerConnection;
    socket: Pick<RoomSocket, "request">;
    track: MediaTrack;
    onError: (error: unknown) => void;
}

export interface ScreenShare {
    track: MediaTrack;
    close: () => void;
}

/**
 * Publishes `track`, and announces it to the call after its first frame: iOS does not report a
 * cancelled broadcast picker, whose track stays without frames.
 */
export function openScreenShare(options: ScreenShareOptions): ScreenShare {
    const { socket, track } = options;
    let connection: PeerConnection | undefined;
    let isClosed = false;

    async function waitForFirstFrame(sender: RtpSender): Promise<void> {
        const deadline = Date.now() + FIRST_SCREEN_FRAME_TIMEOUT_MS;
        while (!isClosed && !(await hasEncodedFrame(sender))) {
            if (Date.now() > deadline) {
                throw new Error(`track had no frame within ${FIRST_SCREEN_FRAME_TIMEOUT_MS} ms`);
            }
            await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        }
    }

    function assertOpen(): void {
        if (isClosed) throw new Error("The screen share is closed");
    }

    async function startSharing(): Promise<void> {
        const { iceServers } = await socket.request("screen:prepare", {});
        assertOpen();
        connection = options.createPeerConnection(iceServers);
        await waitForFirstFrame(await publishScreen(socket, connection, track));
        assertOpen();
        await socket.request("screen:start", {});
    }

    startSharing().catch((error: unknown) => {
        if (!isClosed) options.onError(error);
    });
    return {
        track,
        close() {
            isClosed = true;
            connection?.close();
        },
    };
}

async function hasEncodedFrame(sender: RtpSender): Promise<boolean> {
    const report = await sender.getStats();
    return [...report.values()].some((entry) => encodedFramesSchema.safeParse(entry).success);
}
