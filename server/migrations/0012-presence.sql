-- One row per device whose app is in the foreground. The expiry covers a crashed server process.
CREATE UNLOGGED TABLE presence_leases (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_id uuid NOT NULL,
    socket_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, device_id),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id) ON DELETE CASCADE
);
