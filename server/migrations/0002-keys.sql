-- The highest version wraps new keys. An older one is deleted when nothing references it.
CREATE TABLE org_keys (
    org_id uuid NOT NULL REFERENCES orgs,
    version integer NOT NULL,
    -- The managed key, or the address, key reference and token of a Transit key. It is encrypted
    -- under a key derived from MASTER_KEY.
    encrypted_source bytea NOT NULL,
    -- A known value, wrapped when the version was created. Unwrapping it verifies the key.
    wrapped_probe bytea NOT NULL,
    verified_at timestamptz NOT NULL,
    -- The API error code of the last verification, if it failed.
    failure_code text,
    -- The number of keys that older versions wrapped when this one was created.
    rewrap_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, version)
);

-- wrapped_key is encrypted under the org key. The highest active version encrypts new records.
CREATE TABLE record_keys (
    org_id uuid NOT NULL,
    version integer NOT NULL,
    org_key_version integer NOT NULL,
    wrapped_key bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, version),
    FOREIGN KEY (org_id, org_key_version) REFERENCES org_keys
);
