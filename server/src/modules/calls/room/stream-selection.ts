import type { StreamRequest } from "../../../media/media-server.ts";
import type { Participant } from "./events.ts";

import { MAX_SMALL_CALL_SIZE, MAX_SPEAKER_COUNT } from "../limits.ts";

/** Both lists have the latest entry first. */
export interface SpeakerHistory {
    speakingIds: string[];
    silentIds: string[];
}

export interface SelectionInput {
    maxLayer: number;
    participants: Participant[];
    recipientId: string;
    speakers: SpeakerHistory;
    videos: StreamRequest[];
}

export function recordSpeaking(
    history: SpeakerHistory,
    participantId: string,
    isSpeaking: boolean,
): SpeakerHistory {
    const speakingIds = history.speakingIds.filter((id) => id !== participantId);
    const silentIds = history.silentIds.filter((id) => id !== participantId);
    (isSpeaking ? speakingIds : silentIds).unshift(participantId);
    return { silentIds, speakingIds };
}

/** Returns the streams to forward to the recipient. A stream that is off is never forwarded. */
export function selectStreams(input: SelectionInput): StreamRequest[] {
    const { maxLayer, participants, recipientId, speakers, videos } = input;
    const senders = participants.filter(({ id, isConnected }) => isConnected && id !== recipientId);

    const unmutedIds = senders.filter((sender) => sender.isMicrophoneOn).map(({ id }) => id);
    const speakingIds = speakers.speakingIds.filter((id) => unmutedIds.includes(id));
    // The earliest current speaker ranks first, so that interjections never displace a presenter.
    const rankedIds = new Set([
        ...speakingIds.slice(-1),
        ...speakingIds,
        ...speakers.silentIds,
        ...unmutedIds,
    ]);
    const audioStreams = [...rankedIds]
        .filter((id) => unmutedIds.includes(id))
        .slice(0, participants.length <= MAX_SMALL_CALL_SIZE ? undefined : MAX_SPEAKER_COUNT)
        .map((participantId) => ({ layer: 0, participantId, source: "microphone" as const }));

    const videoStreams = senders.flatMap(({ id, isCameraOn, isSharingScreen }) =>
        [isCameraOn && "camera", isSharingScreen && "screen"].flatMap((source) => {
            const video = videos.find(
                (entry) => entry.participantId === id && entry.source === source,
            );
            return video ? { ...video, layer: Math.min(video.layer, maxLayer) } : [];
        }),
    );
    return [...audioStreams, ...videoStreams];
}
