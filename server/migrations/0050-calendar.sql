-- See docs/explanation/calendar.md.
CREATE TABLE events (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES orgs,
    -- NULL when the organiser is outside the org.
    organizer_id uuid,
    call_id uuid,
    encrypted_definition bytea NOT NULL,
    -- When a series that is still running is expanded again.
    next_expansion_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, organizer_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, call_id) REFERENCES calls (org_id, id)
);
CREATE INDEX ON events (next_expansion_at) WHERE next_expansion_at IS NOT NULL;

-- Derived from the definition on each write.
CREATE TABLE event_occurrences (
    org_id uuid NOT NULL,
    event_id uuid NOT NULL,
    -- The start that the recurrence rule gives the occurrence.
    recurrence_id timestamptz NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    is_all_day boolean NOT NULL,
    PRIMARY KEY (event_id, recurrence_id),
    FOREIGN KEY (org_id, event_id) REFERENCES events (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON event_occurrences (event_id, ends_at, starts_at);

CREATE TYPE event_response AS ENUM ('pending', 'yes', 'no', 'maybe');

-- Includes the organiser.
CREATE TABLE event_attendees (
    org_id uuid NOT NULL,
    event_id uuid NOT NULL,
    user_id uuid NOT NULL,
    response event_response NOT NULL,
    -- The bounds of the event's occurrences, so that one index finds a member's events in a range.
    first_starts_at timestamptz NOT NULL,
    last_ends_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id),
    FOREIGN KEY (org_id, event_id) REFERENCES events (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX ON event_attendees (user_id, last_ends_at, first_starts_at);
