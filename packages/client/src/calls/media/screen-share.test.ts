import { afterEach, expect, test, vi } from "vitest";

import { openScreenShare } from "./screen-share";

afterEach(() => void vi.useRealTimers());

/** The track has no frames until the test raises `statistics.framesEncoded`. */
function openTestShare() {
    vi.useFakeTimers();
    const statistics = { framesEncoded: 0 };
    const onError = vi.fn();
    const request = vi.fn().mockResolvedValue({ iceServers: [], sdp: "" });
    const sender = {
        getParameters: () => ({ encodings: [] }),
        getStats: () => Promise.resolve(new Map([["video", statistics]])),
        replaceTrack: vi.fn(),
        setParameters: vi.fn(),
    };
    const share = openScreenShare({
        createPeerConnection: () => ({
            addEventListener: vi.fn(),
            addTransceiver: () => ({ sender }),
            close: vi.fn(),
            connectionState: "connected",
            createAnswer: vi.fn(),
            createOffer: () => Promise.resolve({}),
            getTransceivers: vi.fn(),
            setLocalDescription: vi.fn(),
            setRemoteDescription: vi.fn(),
        }),
        onError,
        socket: { request },
        track: { enabled: true, id: "screen" },
    });
    return { onError, request, share, statistics };
}

test("announces the share after its first frame", async () => {
    const { request, statistics } = openTestShare();
    await vi.advanceTimersByTimeAsync(10_000);

    statistics.framesEncoded = 1;
    await vi.runAllTimersAsync();

    expect(request).toHaveBeenLastCalledWith("screen:start", {});
});

test("fails without an announcement when no frame arrives", async () => {
    const { onError, request } = openTestShare();

    await vi.advanceTimersByTimeAsync(31_000);

    expect(onError).toHaveBeenCalledOnce();
    expect(request).not.toHaveBeenCalledWith("screen:start", {});
});

test("does not announce a share that was closed before its first frame", async () => {
    const { onError, request, share, statistics } = openTestShare();
    await vi.advanceTimersByTimeAsync(10_000);

    share.close();
    statistics.framesEncoded = 1;
    await vi.runAllTimersAsync();

    expect(onError).not.toHaveBeenCalled();
    expect(request).not.toHaveBeenCalledWith("screen:start", {});
});
