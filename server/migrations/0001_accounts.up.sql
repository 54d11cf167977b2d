CREATE TABLE users (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                   text UNIQUE, -- NULL for a guest
    plan                    text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'plus', 'pro')),
    subscription_expires_at timestamptz,
    credit_balance          integer NOT NULL DEFAULT 0 CHECK (credit_balance >= 0),
    last_grant_date         date NOT NULL, -- the last UTC day whose daily grant is settled
    deletion_requested_at   timestamptz,
    created_at              timestamptz NOT NULL,
    CHECK (plan = 'free' OR subscription_expires_at IS NOT NULL)
);
CREATE INDEX users_pending_deletion ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- The ids of guests that were merged into an account. Receipts issued earlier still name them.
CREATE TABLE merged_guests (
    guest_id uuid PRIMARY KEY,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX merged_guests_by_user ON merged_guests (user_id);

CREATE TABLE settings (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    default_model_id  text NOT NULL DEFAULT '',
    voice_id          text NOT NULL DEFAULT 'clear',
    speech_rate       double precision NOT NULL DEFAULT 1 CHECK (speech_rate BETWEEN 0.5 AND 2),
    temperature       double precision NOT NULL DEFAULT 0.7 CHECK (temperature BETWEEN 0 AND 1.5),
    system_prompt     text NOT NULL DEFAULT '' CHECK (char_length(system_prompt) <= 4000),
    wake_word_enabled boolean NOT NULL DEFAULT false,
    ui_language       text NOT NULL DEFAULT 'system'
);

-- A session is revoked by deleting its row.
CREATE TABLE sessions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind         text NOT NULL CHECK (kind IN ('phone', 'watch')),
    device_name  text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_requests (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email           text NOT NULL,
    code_hmac       bytea NOT NULL,
    link_token_hmac bytea NOT NULL UNIQUE,
    code_challenge  text NOT NULL,
    failure_count   integer NOT NULL DEFAULT 0,
    is_consumed     boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);
CREATE INDEX sign_in_requests_by_email ON sign_in_requests (email, id);

-- scope is the HMAC of a client address, or empty for the overall count.
CREATE TABLE signup_counts (
    day          date NOT NULL,
    scope        bytea NOT NULL,
    signup_count integer NOT NULL,
    PRIMARY KEY (day, scope)
);
