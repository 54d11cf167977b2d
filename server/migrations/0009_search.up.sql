-- The search index. Search reads a conversation directly for as long as is_indexed is false.
ALTER TABLE conversations ADD COLUMN is_indexed boolean NOT NULL DEFAULT false;
CREATE INDEX conversations_unindexed ON conversations (updated_at) WHERE NOT is_indexed;

CREATE FUNCTION mark_unindexed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.is_indexed := false;
    RETURN NEW;
END
$$;
CREATE TRIGGER mark_unindexed BEFORE UPDATE ON conversations FOR EACH ROW
    WHEN ((OLD.title, OLD.updated_at, OLD.user_id) IS DISTINCT FROM (NEW.title, NEW.updated_at, NEW.user_id))
    EXECUTE FUNCTION mark_unindexed();

CREATE TABLE conversation_ngrams (
    conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
    hashes          integer[] NOT NULL
);
ALTER TABLE conversation_ngrams ALTER COLUMN hashes SET STATISTICS 0;
-- Every search scans the pending list, so it is kept short.
CREATE INDEX conversation_ngrams_by_hash ON conversation_ngrams USING gin (hashes) WITH (gin_pending_list_limit = 2048);
