import type { StoreApi } from "zustand/vanilla";

import type { Capture, CaptureFailure, Unsubscribe } from "../platform";
import type { CallPlatform } from "./call-platform";

import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

const CAMERA_FORMAT = { frameRate: 24, height: 720, width: 1280 };

type Device = "camera" | "microphone" | "screen";

export interface LocalMediaState extends Record<Device, Capture | null> {
    facingMode: "environment" | "user";
    /** Why the last attempt to open each device failed. */
    failures: Partial<Record<Device, CaptureFailure>>;
    /** A muted microphone stays open, so that unmuting has no delay. */
    isMicrophoneOn: boolean;
    /** True while `start` opens the devices, whose state is then not final. */
    isStarting: boolean;
}

/** The device's own camera, microphone and screen, from the pre-join screen to the end of a call. */
export interface LocalMedia {
    store: StoreApi<LocalMediaState>;
    /** Opens the devices. If either permission is denied, the microphone starts muted. */
    start: (options: { isCameraOn: boolean }) => Promise<void>;
    setMicrophoneOn: (isOn: boolean) => Promise<void>;
    setCameraOn: (isOn: boolean) => Promise<void>;
    switchCamera: () => Promise<void>;
    setScreenOn: (isOn: boolean) => Promise<void>;
    /** All devices close when every holder has called the function that this one returns. */
    retain: () => Unsubscribe;
}

export function createLocalMedia({ lifecycle, webRtc }: CallPlatform): LocalMedia {
    const store = createStore<LocalMediaState>(() => ({
        camera: null,
        facingMode: "user",
        failures: {},
        isMicrophoneOn: false,
        isStarting: false,
        microphone: null,
        screen: null,
    }));
    // A phone shows one permission dialog and opens one camera at a time.
    const mutex = new Mutex();
    const holders = new Set<Unsubscribe>();
    let isCameraSuspended = false;

    function requestCapture(device: Device): Promise<Capture | CaptureFailure> {
        if (device === "screen") return webRtc.captureScreen();
        const video = { ...CAMERA_FORMAT, facingMode: store.getState().facingMode };
        return webRtc.captureDevice(device === "camera" ? { video } : { audio: true });
    }

    async function openDevice(device: Device): Promise<void> {
        if (store.getState()[device]) return;
        const result = await requestCapture(device);
        const [capture, failure] = typeof result === "string" ? [null, result] : [result];
        capture?.onEnded(() => {
            if (store.getState()[device] === capture) closeDevice(device);
        });
        store.setState(({ failures }) => ({
            [device]: capture,
            failures: { ...failures, [device]: failure },
        }));
    }

    function closeDevice(device: Device): void {
        const { [device]: capture, isMicrophoneOn } = store.getState();
        store.setState({
            [device]: null,
            isMicrophoneOn: isMicrophoneOn && device !== "microphone",
        });
        capture?.close();
    }

    function setDeviceOn(device: Device, isOn: boolean): Promise<void> {
        return mutex.runExclusive(async () => {
            if (isOn) await openDevice(device);
            else closeDevice(device);
        });
    }

    function setMicrophoneOn(isOn: boolean): Promise<void> {
        return mutex.runExclusive(async () => {
            if (isOn) await openDevice("microphone");
            const { microphone } = store.getState();
            if (microphone) microphone.track.enabled = isOn;
            store.setState({ isMicrophoneOn: isOn && microphone !== null });
        });
    }

    function handleLifecycleChange(isForeground: boolean): void {
        if (webRtc.canUseCameraInBackground) return;
        if (isForeground ? isCameraSuspended : store.getState().camera) {
            isCameraSuspended = !isForeground;
            void setDeviceOn("camera", isForeground);
        }
    }

    return {
        store,
        async start({ isCameraOn }) {
            store.setState({ isStarting: true });
            await Promise.all([setMicrophoneOn(true), setDeviceOn("camera", isCameraOn)]);
            if (store.getState().failures.camera === "denied") await setMicrophoneOn(false);
            store.setState({ isStarting: false });
        },
        setMicrophoneOn,
        setCameraOn: (isOn) => setDeviceOn("camera", isOn),
        setScreenOn: (isOn) => setDeviceOn("screen", isOn),
        switchCamera: () =>
            mutex.runExclusive(async () => {
                if (!store.getState().camera) return;
                closeDevice("camera");
                store.setState(({ facingMode }) => ({
                    facingMode: facingMode === "user" ? "environment" : "user",
                }));
                await openDevice("camera");
            }),
        retain() {
            const unsubscribe = lifecycle.subscribe((isForeground) =>
                handleLifecycleChange(isForeground),
            );
            holders.add(unsubscribe);
            return () => {
                unsubscribe();
                holders.delete(unsubscribe);
                if (holders.size > 0) return;
                for (const device of ["microphone", "camera", "screen"] as const) {
                    void setDeviceOn(device, false);
                }
            };
        },
    };
}
