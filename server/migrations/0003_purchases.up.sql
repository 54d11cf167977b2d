CREATE TABLE purchases (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id           text NOT NULL,
    kind                 text NOT NULL CHECK (kind IN ('consumable', 'subscription')),
    store_transaction_id text NOT NULL UNIQUE,
    credits              integer NOT NULL CHECK (credits >= 0),
    period_ends_at       timestamptz,
    created_at           timestamptz NOT NULL,
    CHECK ((kind = 'subscription') = (period_ends_at IS NOT NULL))
);
CREATE INDEX purchases_by_user ON purchases (user_id);

-- id is the store's id, which renewals and plan changes keep. users.plan is derived from these rows.
CREATE TABLE subscriptions (
    id             text PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan           text NOT NULL CHECK (plan IN ('plus', 'pro')),
    period_ends_at timestamptz NOT NULL
);
CREATE INDEX subscriptions_by_user ON subscriptions (user_id);

-- Names no user and outlives account deletion, so that a receipt never grants twice.
CREATE TABLE redeemed_transactions (
    transaction_hash bytea PRIMARY KEY
);
