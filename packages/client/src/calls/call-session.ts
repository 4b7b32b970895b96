import type { StoreApi } from "zustand/vanilla";

import type { ClientErrorCode, RoomEvents, RoomState, VideoRequest } from "../api";
import type { CallPlatform } from "./call-platform";
import type { CallPhase, CallState } from "./call-state";
import type { LocalMedia } from "./local-media";
import type { MediaConnection, MediaFailure } from "./media/media-connection";

import { createStore } from "zustand/vanilla";

import { combineSubscriptions } from "../platform";
import { INITIAL_CALL_STATE } from "./call-state";
import { openMediaConnection } from "./media/media-connection";
import { openRoomSocket } from "./room-socket";

const MEDIA_RETRY_DELAY_MS = 500;
const MEDIA_RECOVERY_TIMEOUT_MS = 30_000;

export interface CallSessionOptions {
    localMedia: LocalMedia;
    platform: CallPlatform;
    roomToken: string;
    serverUrl: string;
}

export interface CallSession {
    localMedia: LocalMedia;
    store: StoreApi<CallState>;
    setHandRaised: (isHandRaised: boolean) => void;
    /** Sets the videos to receive. The server chooses the audio. */
    setVideos: (videos: VideoRequest[]) => void;
    retryMedia: () => void;
    /** Closes at once, and resolves when the server has freed the slot or cannot be reached. */
    leave: () => Promise<void>;
}

export function openCallSession(options: CallSessionOptions): CallSession {
    const { localMedia, platform } = options;
    const store = createStore(() => INITIAL_CALL_STATE);
    let media: MediaConnection | undefined;
    let videos: VideoRequest[] = [];
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    /** Until this time, a failed media connection is opened again without asking. */
    let recoveryDeadline = 0;

    const socket = openRoomSocket({
        ...options,
        network: platform.network,
        onDisconnect: () => closeMedia("reconnecting"),
        onFailure(code) {
            closeSession(code);
            socket.close();
        },
    });

    /** A lost event needs no retry: each new media connection sends the whole state again. */
    function sendEvent<Name extends keyof RoomEvents>(name: Name, payload: RoomEvents[Name]) {
        return socket.request(name, payload).catch((error: unknown) => {
            platform.logger.warn(`Sending ${name} failed`, error);
        });
    }

    function sendOwnState(): void {
        if (!media) return;
        const { isHandRaised, room } = store.getState();
        const { camera, isMicrophoneOn } = localMedia.store.getState();
        void sendEvent("call:update", {
            isCameraOn: camera !== null,
            isHandRaised,
            isMicrophoneOn,
        });
        media.updateFeeds({ needsAllLayers: room?.self.needsAllLayers ?? true });
    }

    function connectMedia(): void {
        if (media || !socket.isConnected()) return;
        if (store.getState().phase !== "reconnecting") store.setState({ phase: "connecting" });
        media = openMediaConnection({
            ...options,
            socket,
            onConnected: () => store.setState({ phase: "connected" }),
            onFailure: handleMediaFailure,
            onStreams: (streams) => store.setState({ streams }),
        });
        sendOwnState();
        void sendEvent("media:subscribe", { videos });
    }

    function closeMedia(nextPhase: CallPhase): void {
        const { phase } = store.getState();
        if (phase === "closed") return;
        if (phase === "connected") recoveryDeadline = Date.now() + MEDIA_RECOVERY_TIMEOUT_MS;
        clearTimeout(retryTimer);
        media?.close();
        media = undefined;
        store.setState({ isLinkPoor: false, phase: nextPhase, speakingIds: [], streams: [] });
    }

    function handleMediaFailure(failure: MediaFailure): void {
        const canRecover = store.getState().phase === "connected" || Date.now() < recoveryDeadline;
        closeMedia(canRecover ? "reconnecting" : "failed");
        if (!canRecover) return;
        if (failure === "network") socket.reconnect();
        else retryTimer = setTimeout(connectMedia, MEDIA_RETRY_DELAY_MS);
    }

    function applyRoomState(room: RoomState): void {
        const { phase, room: previousRoom } = store.getState();
        store.setState({ room });
        if (room.self.hostMuteCount > (previousRoom?.self.hostMuteCount ?? 0)) {
            void localMedia.setMicrophoneOn(false);
        }
        if (!room.self.isAdmitted) store.setState({ phase: "waiting" });
        else if (media) media.updateFeeds(room.self);
        else if (phase !== "failed") connectMedia();
    }

    function closeSession(closeCode: ClientErrorCode | null): void {
        if (store.getState().phase === "closed") return;
        store.setState({ closeCode });
        closeMedia("closed");
        unsubscribe();
    }

    const unsubscribe = combineSubscriptions([
        localMedia.store.subscribe(sendOwnState),
        localMedia.retain(),
        socket.on("call:participants", applyRoomState),
        socket.on("call:ping", () => void sendEvent("call:heartbeat", {})),
        socket.on("media:quality", ({ isPoor }) => store.setState({ isLinkPoor: isPoor })),
        socket.on("call:speakers", ({ participantIds }) => {
            store.setState(({ recentSpeakerIds }) => ({
                recentSpeakerIds: [...new Set([...participantIds, ...recentSpeakerIds])],
                speakingIds: participantIds,
            }));
        }),
    ]);

    return {
        localMedia,
        store,
        retryMedia: connectMedia,
        setHandRaised(isHandRaised) {
            store.setState({ isHandRaised });
            sendOwnState();
        },
        setVideos(nextVideos) {
            if (JSON.stringify(nextVideos) === JSON.stringify(videos)) return;
            videos = nextVideos;
            if (media) void sendEvent("media:subscribe", { videos });
        },
        async leave() {
            if (store.getState().phase === "closed") return;
            closeSession(null);
            await socket.firstHandshake;
            if (socket.isConnected()) await sendEvent("call:leave", {});
            socket.close();
        },
    };
}
