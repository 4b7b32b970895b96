ALTER TABLE users
    ADD COLUMN photo_file_id uuid,
    ADD COLUMN photo_size_bytes integer,
    ADD CHECK ((photo_file_id IS NULL) = (photo_size_bytes IS NULL));

CREATE TRIGGER assign_directory_version_for_photo
    BEFORE UPDATE OF photo_file_id ON users
    FOR EACH ROW EXECUTE FUNCTION assign_directory_version();
