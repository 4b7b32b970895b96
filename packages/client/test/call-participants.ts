import type { FakePlatform } from "@kontor/testing/fake-platform";
import type { TestServer } from "@kontor/testing/server";

import type { CallAdmission, StreamAssignment } from "../src/api";
import type { CallSession } from "../src/calls";
import type { WebRtc } from "../src/platform";

import { createFakePlatform } from "@kontor/testing/fake-platform";
import { startMediaClock } from "@kontor/testing/synthetic-media/media-clock";
import { createSyntheticWebRtc } from "@kontor/testing/synthetic-media/web-rtc";
import { waitUntil } from "@kontor/testing/wait-until";
import { onTestFinished } from "vitest";

import { createLocalMedia, joinCallAsGuest, openCallSession } from "../src/calls";
import { createMember, signInDevice } from "./clients";

export interface TestParticipant extends CallSession {
    id: string;
    platform: FakePlatform;
    /** Resolves when a new packet of the sender's stream arrives, on `layer` if it is given. */
    waitForPacket: (
        sender: TestParticipant,
        source: StreamAssignment["source"],
        layer?: number,
    ) => Promise<void>;
}

/** Creates an ad-hoc call. Its participants send synthetic media through the real media server. */
export async function createTestCall(server?: TestServer) {
    const host = await createMember(server);
    const { api, realtime } = (await signInDevice(host)).session;
    const { id: callId } = (await api.createCall({})).data;
    const { url } = (await api.getCallLink(callId)).data;
    const link = { serverUrl: host.serverUrl, token: new URL(url).hash.slice(1) };
    return {
        callId,
        hostApi: api,
        link,
        joinAsHost: async () =>
            connectParticipant(link.serverUrl, await realtime.request("call:join", { callId })),
        joinAsGuest: async (webRtcOverrides?: Partial<WebRtc>) =>
            connectParticipant(
                link.serverUrl,
                await joinCallAsGuest(link, "Guest"),
                webRtcOverrides,
            ),
    };
}

async function connectParticipant(
    serverUrl: string,
    { participantId, roomToken }: CallAdmission,
    webRtcOverrides?: Partial<WebRtc>,
): Promise<TestParticipant> {
    const clock = startMediaClock();
    const layersByMid = new Map<string | undefined, number>();
    const webRtc = createSyntheticWebRtc(clock, ({ layer, mid }) => layersByMid.set(mid, layer));
    const platform = { ...createFakePlatform(), webRtc: { ...webRtc, ...webRtcOverrides } };
    const localMedia = createLocalMedia(platform);
    await localMedia.start({ isCameraOn: true });
    const session = openCallSession({ localMedia, platform, roomToken, serverUrl });
    onTestFinished(() => session.leave().finally(clock.stop));
    await waitUntil(() => session.store.getState().phase !== "connecting");

    return {
        ...session,
        id: participantId,
        platform,
        async waitForPacket(sender, source, expectedLayer) {
            layersByMid.clear();
            await waitUntil(() => {
                const stream = session.store
                    .getState()
                    .streams.find(
                        (entry) => entry.participantId === sender.id && entry.source === source,
                    );
                const layer = layersByMid.get(stream?.mid);
                return layer !== undefined && layer === (expectedLayer ?? layer);
            });
        },
    };
}
