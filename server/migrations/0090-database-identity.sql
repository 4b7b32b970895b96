-- The copy of the database that devices last synchronised with. See src/database/identity.ts.
CREATE TABLE database_identity (
    copy_id text NOT NULL,
    timeline_id text NOT NULL
);

-- Loading a dump changes copy_id. Point-in-time recovery and failover change timeline_id.
CREATE FUNCTION get_database_identity() RETURNS database_identity LANGUAGE sql AS $$
    SELECT
        system_identifier || ':' || 'database_identity'::regclass::oid,
        left(pg_walfile_name(pg_current_wal_lsn()), 8)
    FROM pg_control_system()
$$;

INSERT INTO database_identity SELECT * FROM get_database_identity();
