import type { ComponentType, Ref } from "react";

export interface ViewerCapabilities {
    createAudioPlayer: (uri: string, listener: AudioListener) => AudioPlayer;
    /** Plays at once, with the system's controls, and fills its parent. */
    VideoPlayer: ComponentType<VideoPlayerProps>;
    /**
     * Fills its parent and is transparent. The document has no origin, storage or file access, and
     * cannot navigate. Its own Content Security Policy must restrict subresources.
     */
    WebView: ComponentType<WebViewProps>;
}

export interface AudioStatus {
    /** 0 until the file is loaded. */
    durationSeconds: number;
    isPlaying: boolean;
    positionSeconds: number;
}

export interface AudioListener {
    onError: () => void;
    onStatus: (status: AudioStatus) => void;
}

/** Pauses in the background. When playback ends, it pauses and returns to the start. */
export interface AudioPlayer {
    pause(): void;
    play(): Promise<void>;
    release(): void;
    seekTo(positionSeconds: number): Promise<void>;
    setRate(rate: number): void;
}

export interface VideoPlayerProps {
    label: string;
    onError: () => void;
    uri: string;
}

export interface WebViewHandle {
    /** Dispatches a `message` event, which a capturing listener on the page's `window` receives. */
    postMessage: (text: string) => void;
}

export interface WebViewProps {
    /** Stops Android from applying the system's font scale, which breaks fixed layouts. */
    hasFixedTextSize?: boolean;
    /** A complete document. */
    html: string;
    isScrollEnabled?: boolean;
    label: string;
    /** The system ended the page's process, usually for lack of memory. */
    onCrash?: () => void;
    /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
    onMessage: (text: string) => void;
    ref?: Ref<WebViewHandle>;
}
