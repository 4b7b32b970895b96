import { render } from "@testing-library/react-native";
import { Platform, TurboModuleRegistry } from "react-native";
import InCallManager from "react-native-incall-manager";

import { createCallCapabilities } from "./native-call-capabilities";

const mockService = {
    start: jest.fn(() => Promise.resolve()),
    stop: jest.fn(() => Promise.resolve()),
};
const mockStream = {
    getTracks: () => [{ id: "track" }],
    release: jest.fn(),
    toURL: () => "stream",
};
const mockRequestStream = jest.fn(() => Promise.resolve(mockStream));

jest.mock("expo", () => ({ requireNativeModule: () => mockService }));
jest.mock("react-native-incall-manager", () => ({
    chooseAudioRoute: jest.fn(),
    setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock("react-native-webrtc", () => ({
    mediaDevices: {
        getDisplayMedia: () => mockRequestStream(),
        getUserMedia: () => mockRequestStream(),
    },
    MediaStream: jest.fn(() => mockStream),
    MediaStreamTrack: Object,
    RTCView: "RTCView",
}));

const isAndroid = Platform.OS === "android";
const { callAudio, foregroundService, VideoTrackView, webRtc } = createCallCapabilities({
    error: jest.fn(),
    warn: jest.fn(),
});

afterEach(() => jest.clearAllMocks());

test("frees the device when a capture closes", async () => {
    const capture = await webRtc.captureDevice({ audio: true });

    if (typeof capture !== "string") capture.close();

    expect(mockStream.release).toHaveBeenCalledWith();
});

test.each([
    { error: { message: "Permission denied.", name: "SecurityError" }, expected: "denied" },
    { error: { message: "NotAllowedError", name: "Error" }, expected: "denied" },
    { error: { message: "AbortError", name: "DOMException" }, expected: "unavailable" },
])("reports $error.message as $expected", async ({ error, expected }) => {
    mockRequestStream.mockRejectedValueOnce(error);

    expect(await webRtc.captureDevice({ audio: true })).toBe(expected);
});

test("opens the broadcast picker on iOS only", async () => {
    const pickerManager = { getConstants: () => ({}), show: jest.fn() };
    jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(pickerManager);

    await webRtc.captureScreen();
    jest.mocked(TurboModuleRegistry.getEnforcing).mockRestore();

    expect(pickerManager.show).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test("releases a video's stream, but not its track, when the view unmounts", async () => {
    const view = await render(
        <VideoTrackView fit="cover" track={{ enabled: true, id: "track" }} />,
    );

    await view.unmount();

    expect(mockStream.release.mock.calls).toEqual([[false]]);
});

test("prefers a headset to the earpiece on Android", () => {
    const chooseAudioRoute = jest.spyOn(InCallManager, "chooseAudioRoute");

    callAudio.setSpeakerOn(false);

    expect(chooseAudioRoute.mock.calls.flat()).toEqual(
        isAndroid ? ["WIRED_HEADSET", "BLUETOOTH"] : [],
    );
});

test("runs Android's foreground service with the types of all activities until the last one ends", () => {
    const endFirst = foregroundService.startActivity({
        text: "a",
        title: "A",
        types: ["mediaPlayback"],
    });
    const endSecond = foregroundService.startActivity({
        text: "b",
        title: "B",
        types: ["microphone"],
    });

    endSecond();
    endFirst();

    const expectedStarts = [
        ["A", "a", 2],
        ["B", "b", 130],
        ["A", "a", 2],
    ];
    expect(mockService.start.mock.calls).toEqual(isAndroid ? expectedStarts : []);
    expect(mockService.stop).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
