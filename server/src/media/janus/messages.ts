// The fields that Kontor reads from https://janus.conf.meetecho.com/docs/videoroom.html.
import { z } from "zod";

export const NO_SUCH_ROOM = 426;
export const ROOM_EXISTS = 427;
export const NO_SUCH_FEED = 428;

const publisherSchema = z.object({
    id: z.string(),
    streams: z.array(
        z.object({ mid: z.string(), type: z.string(), talking: z.boolean().optional() }),
    ),
});

const subscriberStreamSchema = z.object({
    mid: z.string(),
    type: z.string(),
    feed_id: z.string().optional(),
});

const pluginDataSchema = z
    .object({
        videoroom: z.string(),
        error_code: z.number(),
        error: z.string(),
        exists: z.boolean(),
        id: z.string(),
        publishers: z.array(publisherSchema),
        unpublished: z.string(),
        leaving: z.string(),
        streams: z.array(subscriberStreamSchema),
    })
    .partial();

export const janusMessageSchema = z.object({
    janus: z.string(),
    transaction: z.string().optional(),
    sender: z.number().optional(),
    data: z.object({ id: z.number() }).optional(),
    error: z.object({ reason: z.string() }).optional(),
    plugindata: z.object({ data: pluginDataSchema }).default({ data: {} }),
    jsep: z.object({ sdp: z.string() }).optional(),
});

export type JanusMessage = z.output<typeof janusMessageSchema>;
export type JanusPublisher = z.output<typeof publisherSchema>;
export type JanusSubscriberStream = z.output<typeof subscriberStreamSchema>;
