CREATE TYPE mail_folder AS ENUM ('inbox', 'sent', 'drafts', 'archive', 'junk', 'trash');

-- One row per message and mailbox. A list decrypts the header, and a search also the text.
CREATE TABLE mail_messages (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    folder mail_folder NOT NULL,
    is_read boolean NOT NULL,
    received_at timestamptz(3) NOT NULL,
    encrypted_header bytea NOT NULL,
    encrypted_text bytea NOT NULL,
    encrypted_body bytea NOT NULL,
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON mail_messages (owner_id, folder, received_at, id);
CREATE INDEX ON mail_messages (owner_id, folder, received_at) WHERE NOT is_read;

CREATE TABLE mail_signatures (
    owner_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    encrypted_text bytea NOT NULL,
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id)
);

-- A row lasts until the relay has accepted or refused each recipient.
CREATE TABLE outgoing_mail (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    encrypted_message bytea NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id)
);

-- The latest revision of an event that arrived by mail. An answer copies it to events, under this id.
CREATE TABLE received_events (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    encrypted_state bytea NOT NULL,
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON received_events (owner_id);
