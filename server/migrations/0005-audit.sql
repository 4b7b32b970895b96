-- The head of each org's hash chain. wrapped_key is encrypted under a key derived from MASTER_KEY.
CREATE TABLE audit_chains (
    org_id uuid PRIMARY KEY REFERENCES orgs,
    wrapped_key bytea NOT NULL,
    entry_count bigint NOT NULL DEFAULT 0,
    head_link bytea NOT NULL
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    sequence_number bigint NOT NULL,
    action text NOT NULL,
    actor_id uuid,
    target_id uuid NOT NULL,
    subject_id uuid,
    at timestamptz(3) NOT NULL,
    hash bytea NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (org_id, sequence_number),
    FOREIGN KEY (org_id, actor_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, subject_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON audit_entries (actor_id, sequence_number);
CREATE INDEX ON audit_entries (subject_id, sequence_number) WHERE subject_id IS NOT NULL;
CREATE INDEX ON audit_entries (org_id, action, sequence_number);
CREATE INDEX ON audit_entries (org_id, at);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only: % is refused', TG_OP;
END $$;

CREATE TRIGGER refuse_audit_change
BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();

-- Outside the chain, so that erasing an address alters no entry.
CREATE TABLE audit_ip_addresses (
    entry_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    ip_address text NOT NULL,
    FOREIGN KEY (org_id, entry_id) REFERENCES audit_entries (org_id, id)
);
