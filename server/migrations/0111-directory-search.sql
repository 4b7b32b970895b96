-- A text contains a search term only if it has all of the term's trigrams.
CREATE FUNCTION get_trigrams(value text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT substr(lower(value), generate_series(1, length(lower(value)) - 2), 3));

CREATE INDEX ON users USING gin (get_trigrams(display_name || ' ' || email)) WITH (fastupdate = off);
ANALYZE users;
