-- Set once, and kept after revocation: clients check the commits that they replay against it.
ALTER TABLE devices ADD COLUMN signature_key bytea UNIQUE;

CREATE TABLE mls_key_packages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL,
    device_id uuid NOT NULL,
    key_package bytea NOT NULL,
    is_last_resort boolean NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);
CREATE INDEX ON mls_key_packages (device_id);
CREATE UNIQUE INDEX ON mls_key_packages (device_id) WHERE is_last_resort;

ALTER TABLE channels
    -- NULL until a member's device has created the group.
    ADD COLUMN mls_group_id text,
    ADD COLUMN mls_epoch integer NOT NULL DEFAULT 0,
    -- Whether a row of mls_leaves is stale. It is here so that a send reads it under the row lock.
    ADD COLUMN has_stale_leaves boolean NOT NULL DEFAULT false,
    -- Two members who have a plain DM can start an encrypted one beside it.
    DROP CONSTRAINT channels_dm_key_key,
    ADD UNIQUE (dm_key, e2e),
    ADD CHECK (e2e OR mls_group_id IS NULL);

CREATE TABLE mls_leaves (
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    device_id uuid NOT NULL,
    -- NULL from a reset until the device is in the new group.
    leaf_index integer,
    -- The commit from which the device is entitled to the channel's messages.
    joined_sequence_number integer NOT NULL,
    -- The device has lost access, and no commit has removed its leaf yet.
    is_stale boolean NOT NULL DEFAULT false,
    PRIMARY KEY (channel_id, device_id),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);

-- What a device needs to join at a commit. A row without a Welcome lasts until the next commit.
CREATE TABLE mls_group_infos (
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    sequence_number integer NOT NULL,
    group_info bytea NOT NULL,
    welcome bytea,
    PRIMARY KEY (channel_id, sequence_number),
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id)
);

ALTER TYPE channel_event_type ADD VALUE 'mls.committed';
ALTER TYPE channel_event_type ADD VALUE 'devices.revoked';

ALTER TABLE channel_events
    -- A commit, or the ciphertext of an edit.
    ADD COLUMN mls_message bytea,
    -- The channel's message_count at a commit.
    ADD COLUMN message_count integer;
CREATE INDEX ON channel_events (message_id) WHERE mls_message IS NOT NULL;

-- The message as first sent, in an E2E channel.
ALTER TABLE messages ADD COLUMN ciphertext bytea;

-- A trigger, so that deletion, retention and erasure all remove every ciphertext of a message.
CREATE FUNCTION erase_ciphertexts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE channel_events SET mls_message = NULL
    WHERE message_id = NEW.id AND mls_message IS NOT NULL;
    NEW.ciphertext := NULL;
    RETURN NEW;
END $$;

CREATE TRIGGER erase_ciphertexts
BEFORE UPDATE OF deleted ON messages
FOR EACH ROW WHEN (NEW.deleted AND OLD.ciphertext IS NOT NULL)
EXECUTE FUNCTION erase_ciphertexts();

-- The error code for content that is encrypted for group_id and epoch, or NULL if channel accepts
-- it. Both are NULL for plaintext.
CREATE FUNCTION get_content_refusal(channel channels, group_id text, epoch integer) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE
        WHEN channel.e2e <> (group_id IS NOT NULL) THEN 'encryption_mismatch'
        WHEN channel.e2e AND (channel.mls_group_id, channel.mls_epoch, channel.has_stale_leaves)
            IS DISTINCT FROM (group_id, epoch, false) THEN 'stale_epoch'
    END
$$;
