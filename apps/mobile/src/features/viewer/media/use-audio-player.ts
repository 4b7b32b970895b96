import type { AudioPlayer, AudioStatus } from "../../../platform";
import type { PreviewProps } from "../preview-props";

import { useEffect, useRef, useState } from "react";

import { useToast } from "../../../components";
import { usePlatform } from "../../../platform";

const PLAYBACK_RATES = [1, 1.5, 2];
const INITIAL_STATUS: AudioStatus = { durationSeconds: 0, isPlaying: false, positionSeconds: 0 };

interface AudioControls extends AudioStatus {
    cycleRate: () => void;
    rate: number;
    seekTo: (positionSeconds: number) => void;
    togglePlayback: () => void;
}

/** Plays `uri` from mount until unmount. */
export function useAudioPlayer({ onFailure, uri }: PreviewProps): AudioControls {
    const { createAudioPlayer, logger } = usePlatform();
    const { showError } = useToast();
    const playerRef = useRef<AudioPlayer>(null);
    const [status, setStatus] = useState(INITIAL_STATUS);
    const [rate, setRate] = useState(1);

    useEffect(() => {
        const player = createAudioPlayer(uri, {
            onError: () => onFailure("undecodable"),
            onStatus: setStatus,
        });
        playerRef.current = player;
        player.play().catch((error: unknown) => logger.warn("Audio autoplay failed", error));
        return () => player.release();
    }, [createAudioPlayer, logger, onFailure, uri]);

    return {
        ...status,
        rate,
        cycleRate() {
            const nextRate = PLAYBACK_RATES.find((candidate) => candidate > rate) ?? 1;
            setRate(nextRate);
            playerRef.current?.setRate(nextRate);
        },
        seekTo(targetSeconds) {
            const positionSeconds = Math.min(Math.max(targetSeconds, 0), status.durationSeconds);
            setStatus({ ...status, positionSeconds });
            playerRef.current?.seekTo(positionSeconds).catch(showError);
        },
        togglePlayback() {
            if (status.isPlaying) {
                playerRef.current?.pause();
            } else {
                playerRef.current?.play().catch(showError);
            }
        },
    };
}
