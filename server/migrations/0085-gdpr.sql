-- See docs/explanation/data-protection.md.
ALTER TYPE user_status ADD VALUE 'erased';

CREATE TYPE export_status AS ENUM ('running', 'ready', 'failed');

-- A member's latest export.
CREATE TABLE member_exports (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    user_id uuid NOT NULL UNIQUE,
    status export_status NOT NULL DEFAULT 'running',
    progress_percent integer NOT NULL DEFAULT 0,
    file_id uuid,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, file_id) REFERENCES files (org_id, id),
    CHECK ((status = 'ready') = (file_id IS NOT NULL))
);

CREATE TABLE member_erasures (
    user_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    heir_id uuid NOT NULL,
    completed_at timestamptz,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, heir_id) REFERENCES users (org_id, id)
);

-- NULL, like a missing row, sets no period.
CREATE TABLE retention_policies (
    org_id uuid PRIMARY KEY REFERENCES orgs,
    message_days integer CHECK (message_days > 0),
    mail_days integer CHECK (mail_days > 0),
    trash_days integer CHECK (trash_days > 0)
);

-- One index serves export, erasure and retention, because each index on this table slows sending.
CREATE INDEX ON messages (sender_id, created_at) WHERE NOT deleted;

ALTER TABLE mail_messages ADD COLUMN trashed_at timestamptz;
CREATE INDEX ON mail_messages (org_id, received_at);
CREATE INDEX ON mail_messages (org_id, trashed_at) WHERE trashed_at IS NOT NULL;
