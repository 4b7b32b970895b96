import type { LocalMedia } from "@kontor/client/calls";
import type { ComponentProps, ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { IconButton } from "../../components";
import { usePlatform } from "../../platform";

export function ControlButton({ onPress, ...props }: ComponentProps<typeof IconButton>): ReactNode {
    const { haptics } = usePlatform();
    return (
        <IconButton
            onPress={() => {
                haptics.play("tap");
                return onPress();
            }}
            size={48}
            variant="filled"
            {...props}
        />
    );
}

export function DeviceButtons({ localMedia }: { localMedia: LocalMedia }): ReactNode {
    const { t } = useTranslation("calls");
    const { camera, isMicrophoneOn, isStarting } = useStore(localMedia.store);
    return (
        <>
            <ControlButton
                icon={isMicrophoneOn ? "mic" : "mic-off"}
                isLoading={isStarting}
                label={t(isMicrophoneOn ? "controls.mute" : "controls.unmute")}
                onPress={() => localMedia.setMicrophoneOn(!isMicrophoneOn)}
                variant={isMicrophoneOn ? "filled" : "inverse"}
            />
            <ControlButton
                icon={camera ? "videocam" : "videocam-off"}
                isLoading={isStarting}
                label={t(camera ? "controls.cameraOff" : "controls.cameraOn")}
                onPress={() => localMedia.setCameraOn(!camera)}
                variant={camera ? "filled" : "inverse"}
            />
            <ControlButton
                icon="camera-reverse"
                isDisabled={!camera}
                label={t("controls.switchCamera")}
                onPress={localMedia.switchCamera}
            />
        </>
    );
}
