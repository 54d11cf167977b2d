CREATE TABLE conversations (
    id                     uuid PRIMARY KEY,
    user_id                uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title                  text NOT NULL,
    model_id               text NOT NULL,
    system_prompt_snapshot text NOT NULL,
    selected_leaf_id       uuid, -- the newest message of the selected branch
    is_pinned              boolean NOT NULL DEFAULT false,
    created_at             timestamptz NOT NULL DEFAULT now(),
    updated_at             timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX conversations_by_user ON conversations (user_id, is_pinned, updated_at, id);

-- Messages form a tree: the children of a prompt are replies, and those of a reply are prompts.
CREATE TABLE messages (
    id                uuid PRIMARY KEY,
    conversation_id   uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    parent_id         uuid REFERENCES messages,
    role              text NOT NULL CHECK (role IN ('user', 'assistant')),
    text              text NOT NULL DEFAULT '',
    reasoning         text NOT NULL DEFAULT '',
    model_id          text NOT NULL,
    status            text NOT NULL CHECK (status IN ('streaming', 'done', 'stopped', 'failed')),
    sources           jsonb,
    cutoff_reason     text NOT NULL DEFAULT '' CHECK (cutoff_reason IN ('', 'length', 'balance')),
    error_code        text NOT NULL DEFAULT '',
    refusal_reason    text NOT NULL DEFAULT '',
    credits_charged   integer NOT NULL DEFAULT 0 CHECK (credits_charged >= 0),
    input_tokens      integer NOT NULL DEFAULT 0,
    output_tokens     integer NOT NULL DEFAULT 0,
    reasoning_ms      integer NOT NULL DEFAULT 0,
    duration_ms       integer NOT NULL DEFAULT 0,
    history_start_id  uuid,
    is_comparing      boolean NOT NULL DEFAULT false,
    is_stop_requested boolean NOT NULL DEFAULT false,
    heartbeat_at      timestamptz NOT NULL DEFAULT now(),
    created_at        timestamptz NOT NULL DEFAULT clock_timestamp(),
    CHECK (role = 'user' OR parent_id IS NOT NULL),
    CHECK ((status = 'failed') = (error_code <> '')),
    CHECK (status <> 'failed' OR credits_charged = 0)
);
CREATE INDEX messages_by_conversation ON messages (conversation_id, parent_id);
CREATE INDEX messages_by_parent ON messages (parent_id);
CREATE INDEX messages_streaming ON messages (conversation_id) WHERE status = 'streaming';

CREATE TABLE message_attachments (
    message_id  uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    position    integer NOT NULL,
    upload_id   uuid REFERENCES uploads ON DELETE CASCADE,
    document_id uuid REFERENCES documents ON DELETE CASCADE,
    PRIMARY KEY (message_id, position),
    CHECK (num_nonnulls(upload_id, document_id) = 1)
);
CREATE INDEX message_attachments_by_upload ON message_attachments (upload_id);
CREATE INDEX message_attachments_by_document ON message_attachments (document_id);

CREATE TABLE reply_reports (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    reason     text NOT NULL CHECK (reason IN ('harmful', 'incorrect', 'other')),
    created_at timestamptz NOT NULL DEFAULT now()
);
