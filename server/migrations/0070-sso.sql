ALTER TABLE orgs ADD COLUMN sso_enabled boolean NOT NULL DEFAULT false;

-- Settings are stored only after they have passed a test sign-in.
CREATE TABLE sso_providers (
    org_id uuid PRIMARY KEY REFERENCES orgs,
    -- The issuer, client id and client secret, encrypted under a key derived from MASTER_KEY.
    encrypted_settings bytea NOT NULL,
    creates_members boolean NOT NULL DEFAULT false,
    tested_at timestamptz NOT NULL
);

CREATE TABLE sso_identities (
    user_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    UNIQUE (org_id, issuer, subject),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- A sign-in that waits for its callback, which deletes the row.
CREATE TABLE sso_attempts (
    state_hash bytea PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    nonce text NOT NULL,
    encrypted_settings bytea NOT NULL,
    is_test boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sso_attempts (expires_at);
