CREATE TABLE push_registrations (
    device_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    token text NOT NULL,
    -- The notification kinds that are switched on in the device's settings.
    kinds text[] NOT NULL,
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id) ON DELETE CASCADE
);
