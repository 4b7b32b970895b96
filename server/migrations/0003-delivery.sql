CREATE TABLE applied_operations (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    operation_id uuid NOT NULL,
    PRIMARY KEY (user_id, operation_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- The Socket.IO PostgreSQL adapter stores payloads that exceed the NOTIFY size limit here.
CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now(),
    payload bytea NOT NULL
);
