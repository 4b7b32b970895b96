CREATE TABLE orgs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    domain text NOT NULL UNIQUE,
    directory_version integer NOT NULL DEFAULT 0,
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
    directory_version integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id)
);
CREATE INDEX ON users (org_id, directory_version);

-- The org row stays locked until commit, so versions become visible in ascending order.
CREATE FUNCTION assign_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE orgs SET directory_version = directory_version + 1 WHERE id = NEW.org_id
    RETURNING directory_version INTO NEW.directory_version;
    RETURN NEW;
END $$;

CREATE TRIGGER assign_directory_version
BEFORE INSERT OR UPDATE OF email, display_name, role, status ON users
FOR EACH ROW EXECUTE FUNCTION assign_directory_version();

CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_active_at timestamptz NOT NULL DEFAULT now(),
    -- The time of a password reset that the member has not yet acknowledged on this device.
    password_reset_at timestamptz,
    revoked_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON devices (user_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    device_id uuid NOT NULL,
    -- The token pair whose refresh token was presented last.
    redeemed_pair_id uuid,
    ended_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);
CREATE INDEX ON sessions (device_id);

CREATE TABLE token_pairs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    -- The pair whose refresh token was exchanged for this one.
    parent_id uuid,
    access_token_hash bytea NOT NULL UNIQUE,
    access_token_expires_at timestamptz NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    refresh_token_expires_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON token_pairs (session_id);

CREATE TYPE session_refusal_code AS ENUM ('deactivated', 'device_revoked', 'session_expired');

-- The single definition of a usable session: its refusal_code is NULL.
CREATE VIEW session_states AS
SELECT
    sessions.id AS session_id,
    sessions.org_id,
    sessions.device_id,
    devices.user_id,
    users.role,
    CASE
        WHEN users.status <> 'active' THEN 'deactivated'
        WHEN devices.revoked_at IS NOT NULL THEN 'device_revoked'
        WHEN sessions.ended_at IS NOT NULL THEN 'session_expired'
    END::session_refusal_code AS refusal_code
FROM sessions
JOIN devices ON devices.id = sessions.device_id
JOIN users ON users.id = devices.user_id;
