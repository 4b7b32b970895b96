-- Each combination of audit filters is a range of one index, in the order of the list.
DROP INDEX
    audit_entries_actor_id_sequence_number_idx,
    audit_entries_subject_id_sequence_number_idx,
    audit_entries_org_id_action_sequence_number_idx,
    audit_entries_org_id_at_idx;
CREATE INDEX ON audit_entries (org_id, at, sequence_number);
CREATE INDEX ON audit_entries (org_id, action, at, sequence_number);
CREATE INDEX ON audit_entries (actor_id, at, sequence_number);
CREATE INDEX ON audit_entries (actor_id, action, at, sequence_number);
CREATE INDEX ON audit_entries (subject_id, at, sequence_number) WHERE subject_id IS NOT NULL;

-- The second part of a member's trash: what they trashed in other members' drives.
DROP INDEX drive_items_trashed_by_id_trashed_at_idx;
CREATE INDEX ON drive_items (trashed_by_id, trashed_at)
WHERE trashed_at IS NOT NULL AND trashed_by_id <> drive_id;

-- Each deleted file checks this reference.
CREATE INDEX ON member_exports (file_id);
