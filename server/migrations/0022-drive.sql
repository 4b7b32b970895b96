CREATE TYPE drive_item_kind AS ENUM ('folder', 'file');

-- Ordered, so that max() yields the strongest access.
CREATE TYPE drive_access AS ENUM ('view', 'edit');

CREATE TABLE drive_items (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    kind drive_item_kind NOT NULL,
    -- The member whose "My files" contains the item.
    drive_id uuid NOT NULL,
    parent_id uuid,
    -- From the top-level folder to parent_id.
    ancestor_ids uuid[] NOT NULL,
    container_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(parent_id, drive_id)) STORED,
    -- The member who added the item.
    owner_id uuid NOT NULL,
    encrypted_name bytea NOT NULL,
    -- Ascends with the name among the container's items that are not in the trash.
    name_rank double precision NOT NULL,
    file_id uuid,
    mime_type text,
    size_bytes integer NOT NULL DEFAULT 0,
    modified_at timestamptz(3) NOT NULL,
    trashed_at timestamptz(3),
    trashed_by_id uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, drive_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, trashed_by_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, parent_id) REFERENCES drive_items (org_id, id),
    FOREIGN KEY (org_id, file_id) REFERENCES files (org_id, id),
    CHECK ((kind = 'file') = (file_id IS NOT NULL AND mime_type IS NOT NULL))
);
CREATE INDEX ON drive_items (container_id, name_rank) WHERE trashed_at IS NULL;
CREATE INDEX ON drive_items (container_id, kind, name_rank) WHERE trashed_at IS NULL;
CREATE INDEX ON drive_items (container_id, kind, modified_at, name_rank) WHERE trashed_at IS NULL;
CREATE INDEX ON drive_items (container_id, kind, size_bytes, name_rank) WHERE trashed_at IS NULL;
CREATE INDEX ON drive_items (drive_id, trashed_at) WHERE trashed_at IS NOT NULL;
CREATE INDEX ON drive_items (trashed_by_id, trashed_at) WHERE trashed_at IS NOT NULL;
CREATE INDEX ON drive_items USING gin (ancestor_ids);
CREATE INDEX ON drive_items (parent_id);
CREATE INDEX ON drive_items (file_id);

CREATE TABLE drive_shares (
    org_id uuid NOT NULL,
    item_id uuid NOT NULL,
    user_id uuid NOT NULL,
    access drive_access NOT NULL,
    created_at timestamptz(3) NOT NULL,
    PRIMARY KEY (item_id, user_id),
    FOREIGN KEY (org_id, item_id) REFERENCES drive_items (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON drive_shares (user_id, created_at, item_id);

-- A member's last upload or download of a file.
CREATE TABLE drive_recents (
    org_id uuid NOT NULL,
    item_id uuid NOT NULL,
    user_id uuid NOT NULL,
    used_at timestamptz(3) NOT NULL,
    -- The device id and file id of a download, or NULL after an upload.
    download_key text,
    PRIMARY KEY (item_id, user_id),
    FOREIGN KEY (org_id, item_id) REFERENCES drive_items (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON drive_recents (user_id, used_at, item_id);
