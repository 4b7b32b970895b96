CREATE TABLE orgs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    domain text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE user_role AS ENUM ('member', 'admin');
CREATE TYPE user_status AS ENUM ('invited', 'active', 'deactivated');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES orgs,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    role user_role NOT NULL,
    status user_status NOT NULL,
    password_hash text,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id)
);

CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON devices (user_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    device_id uuid NOT NULL,
    access_token_hash bytea NOT NULL UNIQUE,
    access_token_expires_at timestamptz NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    refresh_token_expires_at timestamptz NOT NULL,
    ended_at timestamptz,
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);
CREATE INDEX ON sessions (device_id);

CREATE TYPE session_refusal_code AS ENUM ('deactivated', 'device_revoked', 'session_expired');

-- The single definition of a usable session: its refusal_code is NULL.
CREATE VIEW session_states AS
SELECT
    sessions.id AS session_id,
    sessions.org_id,
    sessions.device_id,
    devices.user_id,
    users.role,
    sessions.access_token_hash,
    sessions.access_token_expires_at,
    CASE
        WHEN users.status <> 'active' THEN 'deactivated'
        WHEN devices.revoked_at IS NOT NULL THEN 'device_revoked'
        WHEN sessions.ended_at IS NOT NULL THEN 'session_expired'
    END::session_refusal_code AS refusal_code
FROM sessions
JOIN devices ON devices.id = sessions.device_id
JOIN users ON users.id = devices.user_id;
