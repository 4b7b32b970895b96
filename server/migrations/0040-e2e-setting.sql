ALTER TABLE orgs ADD COLUMN e2e_default boolean NOT NULL DEFAULT false;

ALTER TABLE channels ADD COLUMN e2e boolean NOT NULL DEFAULT false;
