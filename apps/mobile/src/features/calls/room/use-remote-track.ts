import type { CallSession, Tile } from "@kontor/client/calls";
import type { MediaTrack } from "@kontor/client/platform";

import { useStore } from "zustand";

export function useRemoteTrack(
    { store }: CallSession,
    { participant, source }: Tile,
): MediaTrack | undefined {
    return useStore(
        store,
        ({ streams }) =>
            streams.find(
                (stream) => stream.participantId === participant.id && stream.source === source,
            )?.track,
    );
}
