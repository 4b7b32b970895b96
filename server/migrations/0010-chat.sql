CREATE TYPE channel_kind AS ENUM ('channel', 'dm');

-- Every send updates this row. No index covers its counters, so the update stays in its page.
CREATE TABLE channels (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    kind channel_kind NOT NULL,
    encrypted_name bytea,
    -- The sorted member ids of a DM.
    dm_key text UNIQUE,
    creator_id uuid NOT NULL,
    last_sequence_number integer NOT NULL DEFAULT 0,
    -- Counts the messages that have no parent.
    message_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
    CHECK ((kind = 'dm') = (dm_key IS NOT NULL)),
    CHECK ((kind = 'dm') = (encrypted_name IS NULL))
) WITH (fillfactor = 70);

CREATE TABLE channel_members (
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_read_sequence_number integer NOT NULL,
    is_muted boolean NOT NULL DEFAULT false,
    PRIMARY KEY (channel_id, user_id),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON channel_members (user_id, channel_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    parent_id uuid,
    -- The event that created the message.
    sequence_number integer NOT NULL,
    -- The sequence number of the last event that changed the message.
    version integer NOT NULL,
    -- Gapless from 1, among the replies to parent_id or else among the channel's other messages.
    timeline_index integer NOT NULL,
    encrypted_body bytea,
    mentioned_user_ids uuid[] NOT NULL,
    reply_count integer NOT NULL DEFAULT 0,
    replier_ids uuid[] NOT NULL DEFAULT '{}',
    last_reply_at timestamptz,
    is_pinned boolean NOT NULL DEFAULT false,
    deleted boolean NOT NULL DEFAULT false,
    edited_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
    FOREIGN KEY (org_id, sender_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, parent_id) REFERENCES messages (org_id, id)
);
CREATE UNIQUE INDEX ON messages (channel_id, timeline_index) WHERE parent_id IS NULL;
CREATE UNIQUE INDEX ON messages (parent_id, timeline_index) WHERE parent_id IS NOT NULL;
CREATE INDEX ON messages (channel_id, sequence_number) WHERE is_pinned;

CREATE TABLE reactions (
    org_id uuid NOT NULL,
    message_id uuid NOT NULL,
    -- The event that added the reaction.
    sequence_number integer NOT NULL,
    user_id uuid NOT NULL,
    encrypted_emoji bytea NOT NULL,
    PRIMARY KEY (message_id, sequence_number),
    FOREIGN KEY (org_id, message_id) REFERENCES messages (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON reactions (user_id, message_id);

CREATE TYPE channel_event_type AS ENUM (
    'message.created',
    'message.edited',
    'message.deleted',
    'message.pinned',
    'message.unpinned',
    'reaction.added',
    'reaction.removed',
    'members.added',
    'members.removed',
    'channel.renamed'
);

CREATE TABLE channel_events (
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    -- Gapless from 1. A writer takes it from channels.last_sequence_number under the row lock.
    sequence_number integer NOT NULL,
    type channel_event_type NOT NULL,
    actor_id uuid NOT NULL,
    message_id uuid,
    encrypted_emoji bytea,
    user_ids uuid[],
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (channel_id, sequence_number),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id)
);
CREATE INDEX ON channel_events (message_id) WHERE encrypted_emoji IS NOT NULL;

-- Messages that await indexing and, if is_new, notifications. A batch of sends adds one row per org.
CREATE TABLE message_backlog (
    org_id uuid NOT NULL REFERENCES orgs,
    id bigint GENERATED ALWAYS AS IDENTITY,
    message_ids uuid[] NOT NULL,
    is_new boolean NOT NULL,
    PRIMARY KEY (org_id, id)
);
