import type { IceServer } from "../../api";
import type { MediaTrack, PeerConnection, Unsubscribe } from "../../platform";
import type { CallPlatform } from "../call-platform";
import type { LocalMedia } from "../local-media";
import type { RoomSocket } from "../room-socket";
import type { ScreenShare } from "./screen-share";
import type { RemoteStream } from "./subscriber";

import { Mutex } from "async-mutex";

import { publishCamera } from "./publisher";
import { openScreenShare } from "./screen-share";
import { receiveStreams } from "./subscriber";

const CONNECTION_TIMEOUT_MS = 30_000;

/** `network`: packets stopped arriving. `server`: the media session was refused or ended. */
export type MediaFailure = "network" | "server";

interface MediaConnectionOptions {
    localMedia: LocalMedia;
    platform: CallPlatform;
    socket: RoomSocket;
    onConnected: () => void;
    /** The connection has closed itself. */
    onFailure: (failure: MediaFailure) => void;
    onStreams: (streams: RemoteStream[]) => void;
}

export interface MediaConnection {
    /** Sends what `localMedia` captures now. */
    updateFeeds: (options: { needsAllLayers: boolean }) => void;
    close: () => void;
}

/** Opens the peer connections of one media session. After a failure, open a new one. */
export function openMediaConnection(options: MediaConnectionOptions): MediaConnection {
    const { localMedia, platform, socket } = options;
    const mutex = new Mutex();
    const timeout = setTimeout(() => failConnection("network"), CONNECTION_TIMEOUT_MS);
    const cleanups: Unsubscribe[] = [
        () => clearTimeout(timeout),
        () => screenShare?.close(),
        socket.on("media:closed", () => failConnection("server")),
    ];
    let screenShare: ScreenShare | undefined;
    let isClosed = false;

    function closeConnection(): void {
        isClosed = true;
        for (const runCleanup of cleanups.splice(0)) runCleanup();
    }

    function failConnection(failure: MediaFailure, error?: unknown): void {
        if (isClosed) return;
        platform.logger.warn(`The media connection failed with cause ${failure}`, error);
        closeConnection();
        options.onFailure(failure);
    }

    function handleError(error: unknown): void {
        failConnection("server", error);
    }

    function createPeerConnection(iceServers: IceServer[]): PeerConnection {
        if (isClosed) throw new Error("The media connection is closed");
        const configuration = { bundlePolicy: "max-bundle", iceServers } as const;
        const connection = platform.webRtc.createPeerConnection(configuration);
        cleanups.push(() => connection.close());
        connection.addEventListener("connectionstatechange", () => {
            const state = connection.connectionState;
            if (state === "disconnected" || state === "failed") failConnection("network");
            if (state === "connected" && !isClosed) {
                clearTimeout(timeout);
                options.onConnected();
            }
        });
        return connection;
    }

    async function updateScreen(track: MediaTrack | undefined): Promise<void> {
        if (screenShare && screenShare.track !== track) {
            screenShare.close();
            screenShare = undefined;
            await socket.request("screen:stop", {});
        }
        if (!track || isClosed) return;
        screenShare ??= openScreenShare({
            createPeerConnection,
            socket,
            track,
            onError(error) {
                platform.logger.warn("Publishing the screen failed", error);
                void localMedia.setScreenOn(false);
            },
        });
    }

    const publication = socket.request("media:connect", {}).then(({ iceServers }) => {
        const listener = { onError: handleError, onStreams: options.onStreams };
        cleanups.push(receiveStreams(socket, createPeerConnection(iceServers), listener));
        return publishCamera(socket, createPeerConnection(iceServers));
    });
    publication.catch(handleError);

    async function sendFeeds(needsAllLayers: boolean): Promise<void> {
        const setCameraFeed = await publication;
        if (isClosed) return;
        const { camera, microphone, screen } = localMedia.store.getState();
        await setCameraFeed({
            audioTrack: microphone?.track ?? null,
            needsAllLayers,
            videoTrack: camera?.track ?? null,
        });
        await updateScreen(screen?.track);
    }

    return {
        close: closeConnection,
        updateFeeds({ needsAllLayers }) {
            mutex.runExclusive(() => sendFeeds(needsAllLayers)).catch(handleError);
        },
    };
}
