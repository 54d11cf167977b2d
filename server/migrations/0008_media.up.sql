CREATE TABLE media_jobs (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type             text NOT NULL CHECK (type IN ('image', 'image_edit', 'video', 'music', 'sfx')),
    model_id         text NOT NULL,
    model_name       text NOT NULL DEFAULT '',
    prompt           text NOT NULL CHECK (char_length(prompt) <= 4000),
    params           jsonb NOT NULL,
    upload_id        uuid REFERENCES uploads ON DELETE SET NULL,
    status           text NOT NULL CHECK (status IN ('queued', 'running', 'succeeded', 'failed', 'cancelled')),
    operation_id     text NOT NULL DEFAULT '', -- the provider's, for a model that is polled
    output_key       text NOT NULL DEFAULT '',
    thumbnail_key    text NOT NULL DEFAULT '',
    error_code       text NOT NULL DEFAULT '',
    error_message    text NOT NULL DEFAULT '',
    credits_reserved integer NOT NULL CHECK (credits_reserved > 0),
    created_at       timestamptz NOT NULL DEFAULT now(),
    started_at       timestamptz,
    finished_at      timestamptz,
    deadline_at      timestamptz, -- to start while queued, to finish while running
    lease_expires_at timestamptz  -- renewed by the worker that runs the job
);
CREATE INDEX media_jobs_by_user ON media_jobs (user_id, created_at, id);
CREATE INDEX media_jobs_by_finish ON media_jobs (user_id, finished_at);
CREATE INDEX media_jobs_unfinished ON media_jobs (user_id) WHERE status IN ('queued', 'running');
CREATE INDEX media_jobs_by_upload ON media_jobs (upload_id);
CREATE TRIGGER delete_objects AFTER DELETE ON media_jobs
    FOR EACH ROW EXECUTE FUNCTION queue_object_deletion('output_key', 'thumbnail_key');

-- Operations that a provider still stores. A row outlives its job and user until the provider's
-- copy is deleted.
CREATE TABLE provider_operations (
    model_id     text NOT NULL,
    operation_id text NOT NULL,
    job_id       uuid NOT NULL,
    PRIMARY KEY (model_id, operation_id)
);
