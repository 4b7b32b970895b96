-- Immutable content. Its name and type belong to the records that reference it.
CREATE TABLE files (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    -- NULL when the server stored the file itself.
    uploader_id uuid,
    size_bytes bigint NOT NULL,
    org_key_version integer NOT NULL,
    wrapped_key bytea NOT NULL,
    missing_part_count integer NOT NULL CHECK (missing_part_count >= 0),
    -- When the clean-up job deletes the file, unless it has a reference by then.
    expires_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, uploader_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, org_key_version) REFERENCES org_keys
);
CREATE INDEX ON files (org_id, org_key_version, id);
CREATE INDEX ON files (expires_at) WHERE expires_at IS NOT NULL;

-- One row per storage object. The row is inserted before the object is written, and receives its
-- file_id afterwards, so the rows without a file_id list every unreferenced object.
CREATE TABLE file_parts (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    file_id uuid,
    part_index integer NOT NULL,
    -- The plaintext's SHA-256 digest, hashed with a key derived from the data key.
    checksum bytea,
    created_at timestamptz NOT NULL,
    UNIQUE (file_id, part_index),
    FOREIGN KEY (org_id, file_id) REFERENCES files (org_id, id) ON DELETE SET NULL (file_id)
);
CREATE INDEX ON file_parts (created_at) WHERE file_id IS NULL;

CREATE TABLE file_references (
    org_id uuid NOT NULL,
    referrer_id uuid NOT NULL,
    referrer_type text NOT NULL,
    file_id uuid NOT NULL,
    PRIMARY KEY (referrer_id, referrer_type, file_id),
    FOREIGN KEY (org_id, file_id) REFERENCES files (org_id, id)
);
CREATE INDEX ON file_references (file_id);
