import type { ServerContext } from "../../../context.ts";
import type { MediaListener, MediaSession, StreamRequest } from "../../../media/media-server.ts";
import type { SlotOwner } from "../participants/ownership.ts";
import type { EmitEvent, Participant } from "./events.ts";
import type { AssignedSession } from "./instance-assignment.ts";
import type { RoomSnapshot } from "./snapshot.ts";
import type { SpeakerHistory } from "./stream-selection.ts";

import { setTimeout } from "node:timers/promises";

import { ApiError } from "../../../api/api-error.ts";
import { coalesceRuns } from "../../../coalesce-runs.ts";
import { MAX_SPEAKER_COUNT, SPEAKER_UPDATE_INTERVAL_MS } from "../limits.ts";
import {
    assignmentsEvent,
    mediaClosedEvent,
    offerEvent,
    qualityEvent,
    speakersEvent,
} from "./events.ts";
import { connectToInstance } from "./instance-assignment.ts";
import { createLayerLimit } from "./layer-limit.ts";
import { recordSpeaking, selectStreams } from "./stream-selection.ts";

/** Decides which streams one participant receives, and holds that participant's media session. */
export interface ParticipantMedia {
    /** Replaces the current session. */
    connect: () => Promise<void>;
    getSession: () => MediaSession;
    setVideos: (videos: StreamRequest[]) => void;
    applySnapshot: (snapshot: RoomSnapshot) => void;
    close: () => void;
}

export function createParticipantMedia(
    context: ServerContext,
    owner: SlotOwner,
    emitEvent: EmitEvent,
): ParticipantMedia {
    let current: AssignedSession | undefined;
    let callInstanceId: string | null = null;
    let participants: Participant[] = [];
    let speakers: SpeakerHistory = { silentIds: [], speakingIds: [] };
    let videos: StreamRequest[] = [];

    const layerLimit = createLayerLimit((maxLayer) => {
        emitEvent(qualityEvent, { isPoor: maxLayer === 0 });
        updateStreams();
    });

    function updateStreams(): void {
        const maxLayer = layerLimit.getMaxLayer();
        const recipientId = owner.participantId;
        current?.session.subscribe(
            selectStreams({ maxLayer, participants, recipientId, speakers, videos }),
        );
    }

    function closeSession(): void {
        current?.session.close();
        current = undefined;
    }

    function abortSession(): void {
        if (current !== undefined) {
            closeSession();
            emitEvent(mediaClosedEvent, {});
        }
    }

    // Every participant gets every report, so n new speakers would cause n² requests to the SFU.
    const updateSpeakers = coalesceRuns(async () => {
        const participantIds = speakers.speakingIds.slice(0, MAX_SPEAKER_COUNT);
        emitEvent(speakersEvent, { participantIds });
        updateStreams();
        await setTimeout(SPEAKER_UPDATE_INTERVAL_MS);
    });

    function setSpeaking(participantId: string, isSpeaking: boolean): void {
        speakers = recordSpeaking(speakers, participantId, isSpeaking);
        void updateSpeakers();
    }

    const listener: MediaListener = {
        onAssignments: (assignments) => emitEvent(assignmentsEvent, { assignments }),
        onClosed: abortSession,
        onOffer: (sdp) => emitEvent(offerEvent, { sdp }),
        onSlowLink: layerLimit.reportSlowLink,
        onSpeaking: setSpeaking,
    };

    return {
        async connect() {
            closeSession();
            speakers = { silentIds: [], speakingIds: [] };
            current = await connectToInstance(context, owner, listener);
        },
        getSession() {
            if (current === undefined) {
                throw new ApiError("media_unavailable", "The socket has no media session");
            }
            return current.session;
        },
        setVideos(nextVideos) {
            videos = nextVideos;
            updateStreams();
        },
        applySnapshot(snapshot) {
            const { mediaInstanceId } = snapshot.call;
            if (mediaInstanceId !== callInstanceId && mediaInstanceId !== current?.instanceId) {
                abortSession();
            }
            callInstanceId = mediaInstanceId;
            participants = snapshot.participants;
            // The SFU reports no end of speech for a participant whose packets have stopped.
            for (const speakingId of speakers.speakingIds) {
                if (!participants.some(({ id, isConnected }) => id === speakingId && isConnected)) {
                    setSpeaking(speakingId, false);
                }
            }
            updateStreams();
        },
        close() {
            closeSession();
            layerLimit.stop();
        },
    };
}
