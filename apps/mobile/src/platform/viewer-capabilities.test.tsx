import { render, screen } from "@testing-library/react-native";
import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from "expo-audio";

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
    return { useVideoPlayer: () => failedPlayer, VideoView: "VideoView" };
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
