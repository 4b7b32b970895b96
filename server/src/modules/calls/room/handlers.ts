import type { ServerContext } from "../../../context.ts";
import type { EventDescription } from "../../../realtime/socket-namespace.ts";
import type { SlotOwner } from "../participants/ownership.ts";
import type { ParticipantMedia } from "./participant-media.ts";

import { z } from "zod";

import { parseInput } from "../../../api/parse-input.ts";
import { idSchema } from "../../../api/schemas.ts";
import { MAX_SDP_LENGTH, MAX_VIDEO_STREAM_COUNT } from "../limits.ts";
import { claimScreen, saveEnlargedCameras, saveOwnState } from "../participants/own-state.ts";
import { releaseSlot } from "../participants/ownership.ts";
import { participantStateSchema } from "./events.ts";
import { createIceServers, iceServerSchema } from "./ice-servers.ts";
import { TOP_LAYER } from "./layer-limit.ts";

interface RoomInput<Payload> {
    media: ParticipantMedia;
    owner: SlotOwner;
    payload: Payload;
}

export interface RoomHandler<
    Payload = unknown,
    Result extends z.ZodObject = z.ZodObject,
> extends EventDescription {
    payload: z.ZodType<Payload>;
    result: Result;
    /** Whether a guest may send the event before admission. */
    allowsWaitingGuest?: boolean;
    handle: (input: RoomInput<Payload>) => Promise<z.output<Result>>;
}

const emptySchema = z.object({});
const descriptionSchema = z.object({ sdp: z.string().max(MAX_SDP_LENGTH) });
const iceConfigurationSchema = z.object({ iceServers: z.array(iceServerSchema) });
const videoRequestSchema = z
    .object({
        participantId: idSchema,
        source: z.enum(["camera", "screen"]),
        layer: z.int().min(0).max(TOP_LAYER).describe("0 is 180p, 1 is 360p and 2 is 720p"),
    })
    .meta({ id: "VideoRequest" });

function defineRoomHandler<Payload, Result extends z.ZodObject>(
    handler: RoomHandler<Payload, Result>,
): RoomHandler {
    return {
        ...handler,
        handle: (input) =>
            handler.handle({ ...input, payload: parseInput(handler.payload, input.payload) }),
    };
}

export function createRoomHandlers(context: ServerContext): RoomHandler[] {
    return [
        defineRoomHandler({
            name: "call:heartbeat",
            payload: emptySchema,
            result: emptySchema,
            allowsWaitingGuest: true,
            handle: () => Promise.resolve({}),
        }),
        defineRoomHandler({
            name: "call:leave",
            payload: emptySchema,
            result: emptySchema,
            allowsWaitingGuest: true,
            async handle({ owner }) {
                await releaseSlot(context, owner);
                return {};
            },
        }),
        defineRoomHandler({
            name: "call:update",
            payload: participantStateSchema,
            result: emptySchema,
            async handle({ owner, payload }) {
                await saveOwnState(context, owner, payload);
                return {};
            },
        }),
        defineRoomHandler({
            name: "media:connect",
            payload: emptySchema,
            result: iceConfigurationSchema,
            async handle({ media, owner }) {
                await media.connect();
                return { iceServers: createIceServers(context, owner.participantId) };
            },
        }),
        defineRoomHandler({
            name: "media:publish",
            payload: descriptionSchema.extend({ source: z.enum(["camera", "screen"]) }),
            result: descriptionSchema,
            handle: async ({ media, payload }) => ({
                sdp: await media.getSession().publishFeed(payload.source, payload.sdp),
            }),
        }),
        defineRoomHandler({
            name: "media:subscribe",
            payload: z.object({ videos: z.array(videoRequestSchema).max(MAX_VIDEO_STREAM_COUNT) }),
            result: emptySchema,
            async handle({ media, owner, payload }) {
                media.setVideos(payload.videos);
                await saveEnlargedCameras(context, owner, payload.videos);
                return {};
            },
        }),
        defineRoomHandler({
            name: "media:answer",
            payload: descriptionSchema,
            result: emptySchema,
            async handle({ media, payload }) {
                await media.getSession().answer(payload.sdp);
                return {};
            },
        }),
        defineRoomHandler({
            name: "screen:prepare",
            payload: emptySchema,
            result: iceConfigurationSchema,
            handle: ({ owner }) =>
                Promise.resolve({ iceServers: createIceServers(context, owner.participantId) }),
        }),
        defineRoomHandler({
            name: "screen:start",
            payload: emptySchema,
            result: emptySchema,
            async handle({ owner }) {
                await claimScreen(context, owner);
                return {};
            },
        }),
        defineRoomHandler({
            name: "screen:stop",
            payload: emptySchema,
            result: emptySchema,
            async handle({ media, owner }) {
                await saveOwnState(context, owner, { isSharingScreen: false });
                media.getSession().unpublishFeed("screen");
                return {};
            },
        }),
    ];
}
