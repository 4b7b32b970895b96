import type { MediaTrack, Unsubscribe, WebRtc } from "@kontor/client/platform";
import type { ComponentType } from "react";

export interface CallCapabilities {
    callAudio: CallAudio;
    foregroundService: ForegroundService;
    /** Invisible. It must be mounted while `webRtc.captureScreen` runs. */
    ScreenCapturePicker: ComponentType;
    VideoTrackView: ComponentType<VideoTrackViewProps>;
    webRtc: WebRtc;
}

export interface CallAudio {
    /** Routes audio to a headset or else the loudspeaker, and keeps the screen awake. */
    startSession: () => Unsubscribe;
    setSpeakerOn: (isOn: boolean) => void;
    playRingtone: () => Unsubscribe;
    /** The tone that a caller hears while the other phone rings. */
    playRingback: () => Unsubscribe;
}

export interface ForegroundActivity {
    /** The notification's text. It shows on the lock screen. */
    text: string;
    title: string;
    /** Android refuses `microphone` without the permission to record. */
    types: ("mediaPlayback" | "microphone" | "remoteMessaging")[];
}

/** Keeps the app and its timers running in the background on Android. It does nothing on iOS. */
export interface ForegroundService {
    isAvailable: boolean;
    /** Call it in the foreground. The service runs until all activities have ended. */
    startActivity: (activity: ForegroundActivity) => Unsubscribe;
}

/** The view fills its parent. */
export interface VideoTrackViewProps {
    fit: "contain" | "cover";
    isMirrored?: boolean;
    track: MediaTrack;
}
