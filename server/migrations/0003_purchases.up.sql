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
