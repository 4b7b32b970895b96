-- When the event's last message arrived, so that mail retention covers it.
ALTER TABLE received_events ADD COLUMN received_at timestamptz NOT NULL DEFAULT now();
