-- A guest whose link has expired is out of the call. The row stays without its name, so that the
-- room token is refused with that reason.
ALTER TYPE participant_status ADD VALUE 'link_expired';

ALTER TABLE call_participants
    DROP CONSTRAINT call_participants_check,
    ADD CHECK (user_id IS NULL OR encrypted_guest_name IS NULL);
