import type { CallParticipant, RoomState, VideoRequest } from "../api";

const PAGE_SIZE = 6;
const PAGE_SIZE_BESIDE_STAGE = 4;

export interface Tile {
    participant: CallParticipant;
    source: VideoRequest["source"];
}

export interface GridLayout {
    /** The large tile: the pinned camera, or else a shared screen. */
    stage: Tile | null;
    pages: CallParticipant[][];
    /** For a portrait screen. Every page has the same grid. */
    columnCount: number;
    rowCount: number;
}

interface LayoutOptions {
    pinnedId: string | null;
    recentSpeakerIds: string[];
}

/** Tiles keep their join order. The first page also holds the latest speaker, and the own tile. */
export function planGridLayout(
    { participants, self }: RoomState,
    { pinnedId, recentSpeakerIds }: LayoutOptions,
): GridLayout {
    const pinned = participants.find(({ id }) => id === pinnedId);
    const presenter = participants.find(({ isSharingScreen }) => isSharingScreen);
    const screenTile: Tile | null = presenter ? { participant: presenter, source: "screen" } : null;
    const stage: Tile | null = pinned ? { participant: pinned, source: "camera" } : screenTile;
    const pageSize = stage ? PAGE_SIZE_BESIDE_STAGE : PAGE_SIZE;

    const unpinned = participants.filter((participant) => participant !== pinned);
    const ordered = unpinned.filter(({ id }) => id !== self.participantId);
    const speakerIndex = recentSpeakerIds
        .map((speakerId) => ordered.findIndex(({ id }) => id === speakerId))
        .find((index) => index >= pageSize - 2);
    if (speakerIndex !== undefined) {
        ordered.splice(pageSize - 2, 0, ...ordered.splice(speakerIndex, 1));
    }
    ordered.splice(pageSize - 1, 0, ...unpinned.filter(({ id }) => id === self.participantId));

    const pages = Array.from({ length: Math.ceil(ordered.length / pageSize) }, (_, index) =>
        ordered.slice(index * pageSize, (index + 1) * pageSize),
    );
    const tileCount = Math.min(ordered.length, pageSize);
    const columnCount = tileCount > (stage ? 1 : 2) ? 2 : 1;
    return { columnCount, pages, rowCount: Math.ceil(tileCount / columnCount), stage };
}

/** Requests the visible tiles only, each at the simulcast layer that fits its size. */
export function listVideoRequests(layout: GridLayout, pageIndex: number): VideoRequest[] {
    const { columnCount, pages, rowCount, stage } = layout;
    const layerWithoutStage = columnCount === 1 ? 2 : Number(rowCount <= 2);
    const requests = (pages[pageIndex] ?? []).map(({ id }): VideoRequest => ({
        layer: stage ? 0 : layerWithoutStage,
        participantId: id,
        source: "camera",
    }));
    return stage
        ? [{ layer: 2, participantId: stage.participant.id, source: stage.source }, ...requests]
        : requests;
}
