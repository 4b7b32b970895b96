import { render, screen } from "@testing-library/react-native";
import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from "expo-audio";
import { useVideoPlayer } from "expo-video";
import { AppState, Platform } from "react-native";

import { createAudioPlayer } from "./audio-player";
import { VideoPlayer } from "./video-player";
import { WebView } from "./web-view";

jest.mock("react-native-webview", () => ({ WebView: "NativeWebView" }));
jest.mock("expo-audio", () => ({
    createAudioPlayer: jest.fn(() => ({
        addListener: jest.fn(() => ({ remove: jest.fn() })),
        pause: jest.fn(),
        play: jest.fn(),
        release: jest.fn(),
        remove: jest.fn(),
        seekTo: jest.fn(() => Promise.resolve()),
    })),
    setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-video", () => {
    const failedPlayer = { addListener: () => ({ remove: jest.fn() }), status: "error" };
    return { useVideoPlayer: jest.fn(() => failedPlayer), VideoView: "VideoView" };
});

beforeEach(() => {
    AppState.currentState = "active";
});

describe("WebView", () => {
    async function renderNativeProps() {
        await render(<WebView html="<p>" label="Report" onMessage={jest.fn()} />);
        return screen.getByLabelText("Report").props;
    }

    it("loads the document without an origin, file access or storage", async () => {
        expect(await renderNativeProps()).toMatchObject({
            allowFileAccess: false,
            domStorageEnabled: false,
            incognito: true,
            source: { baseUrl: "about:blank", html: "<p>" },
        });
    });

    it.each([
        ["about:blank", true],
        ["https://intranet.example/", false],
        ["file:///cache/files/report.pdf", false],
    ])("answers a navigation to %s with %s", async (url, isAllowed) => {
        const props = await renderNativeProps();

        expect(props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
    });

    it("lets the library open neither a window nor the system browser", async () => {
        expect(await renderNativeProps()).toMatchObject({
            onOpenWindow: expect.any(Function),
            originWhitelist: ["*"],
        });
    });
});

describe("createAudioPlayer", () => {
    function createTestPlayer() {
        const listener = { onError: jest.fn(), onStatus: jest.fn() };
        const player = createAudioPlayer("file:///memo.mp3", listener);
        const nativePlayer = jest.mocked(createNativePlayer).mock.results.at(-1)?.value;
        return {
            emitStatus: nativePlayer.addListener.mock.calls[0][1],
            listener,
            nativePlayer,
            player,
        };
    }

    it("plays although the phone is in silent mode", async () => {
        await createTestPlayer().player.play();

        expect(setAudioModeAsync).toHaveBeenCalledWith(
            expect.objectContaining({ playsInSilentMode: true }),
        );
    });

    it("turns off the library's automatic resumption in the foreground", async () => {
        await createTestPlayer().player.play();

        expect(setAudioModeAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ shouldPlayInBackground: true }),
        );
    });

    it.each([
        ["active", 0],
        ["background", 1],
    ] as const)("in app state %s, pauses playback %d times", (appState, expectedCount) => {
        const { emitStatus, nativePlayer } = createTestPlayer();
        AppState.currentState = appState;

        emitStatus({ error: null, playing: true });

        expect(nativePlayer.pause).toHaveBeenCalledTimes(expectedCount);
    });

    it("pauses before the release on Android only", () => {
        const { nativePlayer, player } = createTestPlayer();

        player.release();

        expect(nativePlayer.pause).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
    });

    it("returns to the start when playback ends", () => {
        const { emitStatus, nativePlayer } = createTestPlayer();

        emitStatus({ didJustFinish: true, error: null });

        expect(nativePlayer.seekTo).toHaveBeenCalledWith(0);
    });

    it("reports a decoding error", () => {
        const { emitStatus, listener } = createTestPlayer();

        emitStatus({ error: "Source error" });

        expect(listener.onError).toHaveBeenCalled();
    });
});

it("reports a video that cannot be decoded", async () => {
    const onError = jest.fn();

    await render(<VideoPlayer label="Training" onError={onError} uri="file:///training.mp4" />);

    expect(onError).toHaveBeenCalled();
});

it("offers no full screen, which the app lock cannot cover", async () => {
    await render(<VideoPlayer label="Training" onError={jest.fn()} uri="file:///training.mp4" />);

    expect(screen.getByLabelText("Training")).toHaveProp("fullscreenOptions", { enable: false });
});

it.each([
    ["active", 1],
    ["background", 0],
] as const)("in app state %s, starts a new video %d times", async (appState, expectedCount) => {
    AppState.currentState = appState;
    await render(<VideoPlayer label="Training" onError={jest.fn()} uri="file:///training.mp4" />);
    const { lastCall, results } = jest.mocked(useVideoPlayer).mock;
    const nativePlayer = { ...results.at(-1)?.value, play: jest.fn() };

    lastCall?.[1]?.(nativePlayer);

    expect(nativePlayer.play).toHaveBeenCalledTimes(expectedCount);
});
