-- Keys of stored files whose rows are gone. A background task deletes the files.
CREATE TABLE deleted_objects (
    object_key text PRIMARY KEY
);

-- Row trigger. Its arguments name the columns that hold object keys.
CREATE FUNCTION queue_object_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_objects
    SELECT value FROM jsonb_each_text(to_jsonb(OLD)) WHERE key = ANY (TG_ARGV) AND value <> ''
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TABLE uploads (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind             text NOT NULL CHECK (kind IN ('image', 'audio')),
    object_key       text NOT NULL,
    content_type     text NOT NULL,
    width            integer NOT NULL DEFAULT 0,
    height           integer NOT NULL DEFAULT 0,
    duration_seconds double precision NOT NULL DEFAULT 0,
    created_at       timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_by_user ON uploads (user_id);
CREATE INDEX uploads_by_age ON uploads (created_at);
CREATE TRIGGER delete_objects AFTER DELETE ON uploads
    FOR EACH ROW EXECUTE FUNCTION queue_object_deletion('object_key');
