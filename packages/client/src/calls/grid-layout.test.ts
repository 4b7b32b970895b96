import type { RoomState } from "../api";

import { expect, test } from "vitest";

import { listVideoRequests, planGridLayout } from "./grid-layout";

const DEFAULT_OPTIONS = { pinnedId: null, recentSpeakerIds: [] };

/** The ids are "0", "1" and so on. The viewer is "0". */
function createRoom(participantCount: number, presenterId?: string): RoomState {
    return {
        callId: "call",
        isAdmissionRequired: false,
        maxParticipantCount: 50,
        participants: Array.from({ length: participantCount }, (_, index) => ({
            displayName: `Person ${index}`,
            id: String(index),
            isCameraOn: true,
            isConnected: true,
            isHandRaised: false,
            isHost: false,
            isMicrophoneOn: true,
            isSharingScreen: String(index) === presenterId,
            userId: null,
        })),
        self: { hostMuteCount: 0, isAdmitted: true, needsAllLayers: true, participantId: "0" },
        startedAt: null,
        waitingGuests: [],
    };
}

function listPageIds(...parameters: Parameters<typeof planGridLayout>) {
    return planGridLayout(...parameters).pages.map((page) => page.map(({ id }) => id).join(" "));
}

test("ends the first page with the viewer's own tile", () => {
    expect(listPageIds(createRoom(8), DEFAULT_OPTIONS)).toEqual(["1 2 3 4 5 0", "6 7"]);
});

test("moves the latest speaker from a later page to the first one", () => {
    const options = { pinnedId: null, recentSpeakerIds: ["2", "7", "6"] };

    expect(listPageIds(createRoom(8), options)).toEqual(["1 2 3 4 7 0", "5 6"]);
});

test("puts a pinned camera on the stage instead of a shared screen", () => {
    const layout = planGridLayout(createRoom(3, "1"), { ...DEFAULT_OPTIONS, pinnedId: "2" });

    expect(layout.stage).toMatchObject({ participant: { id: "2" }, source: "camera" });
});

test.each([
    { expectedLayer: 2, participantCount: 2 },
    { expectedLayer: 1, participantCount: 4 },
    { expectedLayer: 0, participantCount: 50 },
])("requests layer $expectedLayer in a call of $participantCount", (row) => {
    const layout = planGridLayout(createRoom(row.participantCount), DEFAULT_OPTIONS);

    expect(listVideoRequests(layout, 0)[0]?.layer).toBe(row.expectedLayer);
});

test("requests only the stage and the visible page", () => {
    const layout = planGridLayout(createRoom(5, "1"), DEFAULT_OPTIONS);

    expect(listVideoRequests(layout, 1)).toEqual([
        { layer: 2, participantId: "1", source: "screen" },
        { layer: 0, participantId: "4", source: "camera" },
    ]);
});
