CREATE TABLE documents (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    file_name     text NOT NULL,
    format        text NOT NULL DEFAULT 'txt' CHECK (format IN ('pdf', 'docx', 'xlsx', 'pptx', 'txt')),
    text          text NOT NULL,
    -- The UTF-8 byte offset in text of each page, slide or sheet.
    page_offsets  integer[] NOT NULL DEFAULT '{}',
    scanned_pages integer[] NOT NULL DEFAULT '{}',
    -- The original file is stored only for a PDF with scanned pages.
    object_key    text NOT NULL DEFAULT '',
    last_used_at  timestamptz NOT NULL DEFAULT now(),
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX documents_by_user ON documents (user_id);
CREATE TRIGGER delete_objects AFTER DELETE ON documents
    FOR EACH ROW EXECUTE FUNCTION queue_object_deletion('object_key');
