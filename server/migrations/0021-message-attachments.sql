-- The JSON list of the message's attachments, or NULL when it has none.
ALTER TABLE messages ADD COLUMN encrypted_attachments bytea;
