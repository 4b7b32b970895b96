import type { ChannelKind } from "../../api";
import type { Migration } from "../../database";

export interface ChannelRow {
    id: string;
    kind: ChannelKind;
    name: string | null;
    e2e: number;
    creatorId: string;
    /** The other member of a DM. */
    peerId: string | null;
    memberCount: number;
    /** 0 after the member lost access, while the outbox still holds operations for the channel. */
    isMember: number;
    isMuted: number;
    /** The event cursor: every stored row of the channel reflects the events up to this one. */
    lastSequenceNumber: number;
    /** The `getEventKey` of the event at the cursor, or null if it is unknown. */
    lastEventKey: string | null;
    lastReadSequenceNumber: number;
    createdAt: string;
}

declare module "../../database/tables" {
    interface LocalTables {
        channels: ChannelRow;
        channelMembers: { channelId: string; userId: string };
        /** `json` is the API's `Message`. The other columns repeat the fields that queries need. */
        messages: {
            id: string;
            channelId: string;
            timelineId: string;
            timelineIndex: number;
            version: number;
            isPinned: number;
            json: string;
        };
        unreadMessages: { channelId: string; sequenceNumber: number; isMention: number };
        messageDrafts: { timelineId: string; channelId: string; body: string };
    }
}

export const chatMigrations: Migration[] = [
    {
        name: "chat-0001-channels",
        statements: [
            `create table channels (
                id text primary key,
                kind text not null,
                name text,
                e2e integer not null,
                creator_id text not null,
                peer_id text,
                member_count integer not null,
                is_member integer not null,
                is_muted integer not null,
                last_sequence_number integer not null,
                last_read_sequence_number integer not null,
                created_at text not null
            )`,
            `create table channel_members (
                channel_id text not null,
                user_id text not null,
                primary key (channel_id, user_id)
            ) without rowid`,
            `create table messages (
                id text primary key,
                channel_id text not null,
                timeline_id text not null,
                timeline_index integer not null,
                version integer not null,
                is_pinned integer not null,
                json text not null
            )`,
            "create index messages_by_timeline on messages (timeline_id, timeline_index)",
            "create index messages_by_channel on messages (channel_id, is_pinned)",
            `create table unread_messages (
                channel_id text not null,
                sequence_number integer not null,
                is_mention integer not null,
                primary key (channel_id, sequence_number)
            ) without rowid`,
            `create table message_drafts (
                timeline_id text primary key,
                channel_id text not null,
                body text not null
            )`,
        ],
    },
    {
        name: "chat-0002-last-event-key",
        statements: ["alter table channels add column last_event_key text"],
    },
];
