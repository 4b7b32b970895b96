-- The blind index. See docs/explanation/search.md.
CREATE TABLE search_entries (
    org_id uuid NOT NULL REFERENCES orgs,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    scope_id uuid NOT NULL,
    sort_time timestamptz(3) NOT NULL,
    tokens integer[] NOT NULL,
    PRIMARY KEY (record_id, record_type)
);
-- The planner takes the first index for rare tokens and scans the second for frequent ones.
CREATE INDEX ON search_entries USING gin (tokens);
CREATE INDEX ON search_entries (org_id, record_type, sort_time, record_id);
CREATE INDEX ON search_entries (scope_id, sort_time, record_id);
