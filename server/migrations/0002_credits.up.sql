CREATE TABLE credit_ledger (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    position   bigint GENERATED ALWAYS AS IDENTITY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    delta      integer NOT NULL CHECK (delta <> 0),
    reason     text NOT NULL CHECK (reason IN
        ('signup', 'daily_grant', 'purchase', 'subscription', 'usage', 'refund', 'merge', 'adjustment')),
    ref_id     text NOT NULL,
    feature    text NOT NULL,
    detail     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX credit_ledger_by_user ON credit_ledger (user_id, position);

-- id is the id of the work that holds the credits.
CREATE TABLE credit_reservations (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    amount     integer NOT NULL CHECK (amount > 0),
    expires_at timestamptz NOT NULL
);
CREATE INDEX credit_reservations_by_user ON credit_reservations (user_id);
