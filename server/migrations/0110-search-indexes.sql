-- See docs/explanation/search.md.

-- Each index and foreign key on this table would add to the cost of every message.
CREATE TABLE message_search_entries (
    org_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    record_id uuid NOT NULL,
    sort_time timestamptz(3) NOT NULL,
    -- A search takes the bounds of its scans from this random sample.
    is_sampled boolean NOT NULL DEFAULT random() < 1 / 256.0,
    -- Big-endian 32-bit tokens, or NULL if there are too many for an index row.
    packed_tokens bytea
)
-- An index-only scan reads the table for each row that no vacuum has marked as visible.
WITH (autovacuum_vacuum_insert_scale_factor = 0.01);

INSERT INTO message_search_entries (org_id, channel_id, record_id, sort_time, packed_tokens)
SELECT org_id, scope_id, record_id, sort_time, CASE WHEN cardinality(tokens) <= 600 THEN (
    SELECT coalesce(string_agg(int4send(token), ''), '') FROM unnest(tokens) AS token
) END
FROM search_entries WHERE record_type = 'message';

ALTER TABLE message_search_entries
ADD PRIMARY KEY (channel_id, sort_time, record_id) INCLUDE (packed_tokens);
CREATE INDEX ON message_search_entries (channel_id, sort_time, record_id) WHERE is_sampled;

ALTER TABLE drive_shares ADD COLUMN item_kind drive_item_kind;
UPDATE drive_shares SET item_kind = kind FROM drive_items WHERE id = item_id;
ALTER TABLE drive_shares ALTER COLUMN item_kind SET NOT NULL;
CREATE INDEX ON drive_shares (user_id, item_id) WHERE item_kind = 'folder';

-- The other records get one entry for each of their scopes.
CREATE TEMPORARY TABLE record_entries ON COMMIT DROP AS
SELECT * FROM search_entries WHERE record_type <> 'message';

DROP TABLE search_entries;
CREATE TABLE search_entries (
    org_id uuid NOT NULL REFERENCES orgs,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    scope_id uuid NOT NULL,
    sort_time timestamptz(3) NOT NULL,
    tokens integer[] NOT NULL
);

INSERT INTO search_entries
SELECT org_id, record_type, record_id, scopes.id, sort_time, tokens
FROM record_entries, LATERAL (
    SELECT scope_id
    UNION
    SELECT assignee_id FROM tasks
    WHERE record_type = 'task' AND tasks.id = record_id AND assignee_id IS NOT NULL
    UNION
    SELECT user_id FROM drive_shares
    WHERE record_type = 'drive_item' AND item_id = record_id
    UNION
    SELECT item_id FROM drive_items JOIN drive_shares ON item_id = ANY (ancestor_ids)
    WHERE record_type = 'drive_item' AND drive_items.id = record_id
) AS scopes (id);

-- Gives each scope its own index keys, so that a lookup reads no entry of another scope.
CREATE FUNCTION get_scoped_tokens(record_type text, scope_id uuid, tokens integer[])
RETURNS bigint[] LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT uuid_hash_extended(scope_id, hashtext(record_type)) # unnest(tokens));

ALTER TABLE search_entries ADD PRIMARY KEY (record_id, record_type, scope_id);
CREATE INDEX ON search_entries (scope_id, record_type, sort_time, record_id);
-- With fastupdate, the lookup of each scope would read the whole pending list.
CREATE INDEX ON search_entries USING gin (get_scoped_tokens(record_type, scope_id, tokens))
WITH (fastupdate = off);

ANALYZE drive_shares, message_search_entries, search_entries;
