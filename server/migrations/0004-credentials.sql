-- A row exists until its member joins, also after it has expired.
CREATE TABLE invitations (
    user_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

CREATE TABLE password_reset_codes (
    user_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- rate-limiter-flexible defines the columns and their order. expire is in epoch milliseconds.
CREATE UNLOGGED TABLE rate_limits (
    key text PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
