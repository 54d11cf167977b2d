-- A row lasts until the watch redeems it or it expires. Revoking the approver's session withdraws it.
CREATE TABLE watch_pairings (
    user_code_hmac      bytea PRIMARY KEY,
    device_code_hmac    bytea NOT NULL UNIQUE,
    device_name         text NOT NULL,
    approver_session_id uuid REFERENCES sessions ON DELETE CASCADE, -- NULL until a phone approves
    expires_at          timestamptz NOT NULL
);
CREATE INDEX watch_pairings_by_approver ON watch_pairings (approver_session_id);

-- One row for each wrong code that a user entered.
CREATE TABLE watch_pairing_failures (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX watch_pairing_failures_by_user ON watch_pairing_failures (user_id, created_at);
