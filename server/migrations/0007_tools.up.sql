CREATE TABLE tool_runs (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    operation        text NOT NULL CHECK (operation IN ('rewrite', 'translate', 'grammar', 'summarize', 'find')),
    model_id         text NOT NULL,
    input_text       text NOT NULL,
    source_file_name text NOT NULL DEFAULT '',
    source_format    text NOT NULL DEFAULT '',
    style            text NOT NULL DEFAULT '',
    age_level        integer CHECK (age_level BETWEEN 6 AND 18),
    word_limit       integer CHECK (word_limit BETWEEN 10 AND 5000),
    target_language  text NOT NULL DEFAULT '',
    query            text NOT NULL DEFAULT '',
    status           text NOT NULL CHECK (status IN ('running', 'done', 'cancelled', 'failed')),
    output_text      text NOT NULL DEFAULT '',
    quotes           jsonb NOT NULL DEFAULT '[]',
    error_code       text NOT NULL DEFAULT '',
    refusal_reason   text NOT NULL DEFAULT '',
    completed_count  integer NOT NULL DEFAULT 0,
    total_count      integer NOT NULL DEFAULT 1,
    is_cancel_requested boolean NOT NULL DEFAULT false,
    heartbeat_at     timestamptz NOT NULL DEFAULT now(),
    credits_charged  integer NOT NULL DEFAULT 0 CHECK (credits_charged >= 0),
    created_at       timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX tool_runs_by_user ON tool_runs (user_id, created_at, id);
CREATE INDEX tool_runs_running ON tool_runs (id) WHERE status = 'running';

-- Kept for a day, so that a repeated request returns the first result.
CREATE TABLE scans (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text            text NOT NULL,
    credits_charged integer NOT NULL CHECK (credits_charged >= 0),
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX scans_by_user ON scans (user_id);

CREATE TABLE photo_analyses (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    upload_id       uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
    model_id        text NOT NULL,
    summary         text NOT NULL,
    labels          jsonb NOT NULL,
    credits_charged integer NOT NULL CHECK (credits_charged >= 0),
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photo_analyses_by_user ON photo_analyses (user_id, created_at, id);
CREATE INDEX photo_analyses_by_upload ON photo_analyses (upload_id);
