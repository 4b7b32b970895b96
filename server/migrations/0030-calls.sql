CREATE TYPE call_status AS ENUM ('scheduled', 'live', 'ended');
CREATE TYPE ring_status AS ENUM ('ringing', 'accepted', 'declined', 'unanswered');

CREATE TABLE calls (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    host_id uuid NOT NULL,
    channel_id uuid,
    event_id uuid UNIQUE,
    is_series boolean NOT NULL DEFAULT false,
    encrypted_title bytea,
    status call_status NOT NULL DEFAULT 'scheduled',
    is_admission_required boolean NOT NULL DEFAULT false,
    -- The room on the media server. Each start of the call takes a new one.
    room_name uuid NOT NULL DEFAULT gen_random_uuid(),
    media_instance_id text,
    -- The member whom a DM call rings.
    callee_id uuid,
    ring_status ring_status,
    created_at timestamptz NOT NULL,
    -- After this time the call cannot start, and its link admits nobody.
    expires_at timestamptz NOT NULL,
    started_at timestamptz,
    ended_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, host_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, callee_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id)
);
CREATE INDEX ON calls (org_id, id) WHERE status = 'live';
CREATE INDEX ON calls (channel_id, created_at) WHERE status <> 'ended';
CREATE INDEX ON calls (started_at) WHERE ring_status = 'ringing';

CREATE TABLE call_links (
    token_hash bytea PRIMARY KEY,
    org_id uuid NOT NULL,
    call_id uuid NOT NULL,
    -- Lets members copy the link again. It is null once the link was replaced.
    encrypted_token bytea,
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON call_links (call_id);

-- The organiser and attendees of a meeting, or the host of a call that has no channel.
CREATE TABLE call_invitees (
    org_id uuid NOT NULL,
    call_id uuid NOT NULL,
    user_id uuid NOT NULL,
    -- A copy of calls.expires_at, with which the index skips a member's past meetings.
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (call_id, user_id),
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON call_invitees (user_id, expires_at);

CREATE TABLE call_occurrences (
    org_id uuid NOT NULL,
    call_id uuid NOT NULL,
    starts_at timestamptz(3) NOT NULL,
    ends_at timestamptz(3) NOT NULL,
    PRIMARY KEY (call_id, starts_at),
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON call_occurrences (org_id, ends_at);

CREATE TYPE participant_status AS ENUM (
    'waiting',
    'waiting_timed_out',
    'joined',
    'timed_out',
    'left',
    'removed'
);

-- A row with status 'joined' is a slot. Status changes hold the lock on the call's row.
-- The end of the call deletes its rows, and with them the guests' names.
CREATE TABLE call_participants (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    call_id uuid NOT NULL,
    user_id uuid,
    device_id uuid,
    session_id uuid,
    encrypted_guest_name bytea,
    room_token_hash bytea NOT NULL UNIQUE,
    status participant_status NOT NULL,
    -- The socket that owns the slot.
    connection_id text,
    joined_at timestamptz NOT NULL,
    -- Each event of the owning socket extends it.
    expires_at timestamptz NOT NULL,
    is_microphone_on boolean NOT NULL DEFAULT false,
    is_camera_on boolean NOT NULL DEFAULT false,
    is_sharing_screen boolean NOT NULL DEFAULT false,
    is_hand_raised boolean NOT NULL DEFAULT false,
    host_mute_count integer NOT NULL DEFAULT 0,
    -- The participants whose camera this one requests above the lowest layer.
    enlarged_participant_ids uuid[] NOT NULL DEFAULT '{}',
    UNIQUE (call_id, user_id),
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    CHECK ((user_id IS NULL) <> (encrypted_guest_name IS NULL))
);
CREATE INDEX ON call_participants (expires_at) WHERE status IN ('waiting', 'joined');
CREATE INDEX ON call_participants (user_id);

CREATE TYPE call_outcome AS ENUM ('joined', 'missed', 'declined', 'unanswered');

-- One row for each member and each time that a call ended.
CREATE TABLE call_history_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    call_id uuid NOT NULL,
    channel_id uuid,
    user_id uuid NOT NULL,
    outcome call_outcome NOT NULL,
    started_at timestamptz(3) NOT NULL,
    ended_at timestamptz(3) NOT NULL,
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON call_history_entries (user_id, ended_at, id);
CREATE INDEX ON call_history_entries (user_id, channel_id, ended_at, id);
CREATE INDEX ON call_history_entries (call_id);
