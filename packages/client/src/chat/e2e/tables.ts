import type { Migration } from "../../database";
import type { ApplicationMessage } from "../../mls";

export type NoticeKind =
    "device_rejoined" | "devices_added" | "group_reset" | "history_hidden" | "members_joined";

declare module "../../database/tables" {
    interface LocalTables {
        /** Every E2E channel that was ever stored, so that none can return as a plain one. */
        encryptedChannels: { id: string };
        /** `Group` in stored form. */
        mlsGroups: {
            channelId: string;
            state: Uint8Array | null;
            /** JSON, which screens read without decoding `state`. */
            leaves: string;
            isBroken: number;
            pendingRequest: string | null;
            pendingState: Uint8Array | null;
            keyUpdatedAt: number;
            changeSequenceNumber: number | null;
        };
        /** The commits that the group reflects, so that a rewind does not replay them. */
        mlsAppliedCommits: { channelId: string; sequenceNumber: number; eventKey: string | null };
        /** Own messages of the current epoch until their event arrives: a sender cannot decrypt. */
        mlsOutgoingMessages: ApplicationMessage & {
            operationId: string;
            channelId: string;
            ciphertext: string;
        };
        /** One row per decrypted message. */
        mlsMessages: {
            /** The search index's rowid. It ascends with the message's time. */
            sortKey: number;
            id: string;
            channelId: string;
            revision: number;
            reactionKey: string;
            searchText: string;
        };
        mlsMessageSearch: { rowid: number; searchText: string };
        mlsNotices: {
            channelId: string;
            sequenceNumber: number;
            kind: NoticeKind;
            /** A JSON array. */
            userIds: string;
        };
    }
}

export const e2eMigrations: Migration[] = [
    {
        name: "chat-e2e-0001-groups",
        statements: [
            `create table mls_groups (
                channel_id text primary key,
                is_broken integer not null,
                key_updated_at integer not null,
                change_sequence_number integer,
                leaves text not null,
                pending_request text,
                pending_state blob,
                state blob
            )`,
            `create table mls_outgoing_messages (
                operation_id text primary key,
                channel_id text not null,
                ciphertext text not null,
                plaintext text not null,
                authenticated_data text not null
            )`,
            `create table mls_messages (
                sort_key integer primary key,
                id text not null unique,
                channel_id text not null,
                revision integer not null,
                reaction_key text not null,
                search_text text not null
            )`,
            `create virtual table mls_message_search using fts5 (
                search_text, content = mls_messages, content_rowid = sort_key, prefix = '2 3'
            )`,
            `create trigger index_mls_message after insert on mls_messages begin
                insert into mls_message_search (rowid, search_text)
                values (new.sort_key, new.search_text);
            end`,
            `create trigger unindex_mls_message after delete on mls_messages begin
                insert into mls_message_search (mls_message_search, rowid, search_text)
                values ('delete', old.sort_key, old.search_text);
            end`,
            `create trigger delete_mls_message after delete on messages begin
                delete from mls_messages where id = old.id;
                delete from encrypted_copies where message_id = old.id;
            end`,
            `create table mls_notices (
                channel_id text not null,
                sequence_number integer not null,
                kind text not null,
                user_ids text not null,
                primary key (channel_id, sequence_number, kind)
            ) without rowid`,
        ],
    },
    {
        name: "chat-e2e-0002-encrypted-channels",
        statements: [
            "create table encrypted_channels (id text primary key) without rowid",
            "insert into encrypted_channels select id from channels where e2e = 1",
        ],
    },
    {
        name: "chat-e2e-0003-applied-commits",
        statements: [
            `create table mls_applied_commits (
                channel_id text not null,
                sequence_number integer not null,
                event_key text,
                primary key (channel_id, sequence_number)
            ) without rowid`,
        ],
    },
];
