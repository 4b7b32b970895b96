-- wrapped_key is encrypted under a key derived from MASTER_KEY.
CREATE TABLE org_keys (
    org_id uuid NOT NULL REFERENCES orgs,
    version integer NOT NULL,
    wrapped_key bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, version)
);

-- wrapped_key is encrypted under the org key. The highest version encrypts new records.
CREATE TABLE record_keys (
    org_id uuid NOT NULL,
    version integer NOT NULL,
    org_key_version integer NOT NULL,
    wrapped_key bytea NOT NULL,
    PRIMARY KEY (org_id, version),
    FOREIGN KEY (org_id, org_key_version) REFERENCES org_keys
);
