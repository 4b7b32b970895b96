-- In list order.
CREATE TYPE task_status AS ENUM ('in_progress', 'todo', 'done');

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    -- NULL when the whole org sees the task.
    channel_id uuid,
    scope_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(channel_id, org_id)) STORED,
    creator_id uuid NOT NULL,
    assignee_id uuid,
    source_message_id uuid,
    encrypted_title bytea NOT NULL,
    encrypted_description bytea NOT NULL,
    status task_status NOT NULL,
    due_date date,
    -- The position among the tasks that have the same status.
    sort_value bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    completed_at timestamptz,
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
    FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, source_message_id) REFERENCES messages (org_id, id)
);
CREATE INDEX ON tasks (org_id, scope_id, status, sort_value, id);
CREATE INDEX ON tasks (assignee_id, status, sort_value, id);
